import { act, screen, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildFee } from '../../dev/builders';
import { renderResult } from '../support/renderApp';
import {
  dragBalanceChartTo,
  getControl,
  performAccessibilityAction,
  pressButton,
} from '../support/userActions';

// 100,000 of principal and 10,000 of fees in each of 24 months.
beforeEach(() =>
  renderResult({
    amount: 2_400_000_00,
    rateValue: 0,
    termMonths: 24,
    fees: [buildFee({ label: 'Insurance' })],
  }),
);

describe('the balance line', () => {
  it.each([
    { x: -20, expected: 'Starting balance · Jan 2027' },
    { x: 999, expected: 'Balance in month 24 · Jan 2029' },
  ])('reads "$expected" after a drag to x = $x', ({ x, expected }) => {
    dragBalanceChartTo(x);

    expect(screen.getByText(expected)).toBeVisible();
  });

  it('steps one month for a screen reader', async () => {
    await performAccessibilityAction(getControl('adjustable', 'Balance by month'), 'increment');

    expect(screen.getByText('Balance in month 13 · Feb 2028')).toBeVisible();
    expect(screen.getByText('$1,100,000')).toBeVisible();
  });

  it.each([
    {
      modulePath: '../../lib/loan/buildSchedule',
      functionName: 'buildSchedule',
    },
    {
      modulePath: '../../lib/descriptions/describePayment',
      functionName: 'describeHeadline',
    },
    {
      modulePath: '../../lib/descriptions/listCostSegments',
      functionName: 'listCostSegments',
    },
  ])('does not call $functionName during a drag', ({ modulePath, functionName }) => {
    const spy = jest.spyOn(jest.requireActual(modulePath), functionName);

    dragBalanceChartTo(0);

    expect(screen.getByText('Starting balance · Jan 2027')).toBeVisible();
    expect(spy).not.toHaveBeenCalled();
  });
});

describe('the cost ring', () => {
  it('shows a segment in the centre when its legend row is pressed', async () => {
    await pressButton('Insurance');

    expect(within(screen.getByTestId('cost-ring')).getByText('$240,000')).toBeVisible();
  });

  it('shows a segment in the centre when it is touched', () => {
    act(() => fireGestureHandler(getByGestureTestId('cost-ring'), [{ x: 172, y: 90 }]));

    expect(within(screen.getByTestId('cost-ring')).getByText('$2,400,000')).toBeVisible();
  });
});

it('steps the yearly bars for a screen reader', async () => {
  await performAccessibilityAction(getControl('adjustable', 'Payments by year'), 'increment');

  expect(getControl('adjustable', 'Payments by year')).toHaveAccessibilityValue({
    text: 'Year 2 total $1,320,000, Principal $1,200,000, Interest $0, Fees $120,000',
  });
});
