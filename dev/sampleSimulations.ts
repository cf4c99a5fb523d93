import {
  buildExtraPayment,
  buildFee,
  buildRateChange,
  buildSimulation,
  US_MARKET_FIELDS,
} from './builders';
import type { Offer, Simulation } from '../lib/simulation/simulation';

const MS_PER_HOUR = 3_600_000;

/** Invented offers: the lenders and their prices are not real. */
const SAMPLES: (Partial<Offer> & { ageHours: number })[] = [
  {
    ageHours: 1,
    id: 'car-bank',
    name: 'Carro · Banco Norte',
    amount: 20_000_000_00,
    rateValue: 19.5,
    termMonths: 48,
    fees: [
      buildFee({ label: 'Estudio de crédito', kind: 'ONE_TIME', value: 350_000_00, fromMonth: 0 }),
      buildFee({ label: 'Seguro de vida', kind: 'PCT_BALANCE', value: 0.12 }),
      buildFee({ label: 'Cuota de manejo', value: 12_000_00 }),
    ],
  },
  {
    ageHours: 2,
    id: 'car-cooperative',
    name: 'Carro · Cooperativa',
    amount: 20_000_000_00,
    rateValue: 21.9,
    termMonths: 48,
    fees: [buildFee({ label: 'Seguro de vida', kind: 'PCT_BALANCE', value: 0.05 })],
  },
  {
    ageHours: 3,
    id: 'car-fintech',
    name: 'Carro · Fintech',
    amount: 20_000_000_00,
    rateValue: 35,
    termMonths: 36,
  },
  {
    ageHours: 24,
    id: 'first-home',
    name: 'First home',
    ...US_MARKET_FIELDS,
    product: 'MORTGAGE',
    propertyValue: 400_000_00,
    downPayment: 80_000_00,
    amount: 320_000_00,
    rateValue: 6.5,
    termMonths: 360,
    fees: [buildFee({ label: 'Points', kind: 'ONE_TIME_PCT', value: 1.5, fromMonth: 0 })],
    extraPayments: [buildExtraPayment({ month: 1, amount: 200_00, intervalMonths: 1 })],
  },
  {
    ageHours: 300,
    id: 'apartment',
    name: 'Apartamento',
    product: 'MORTGAGE',
    propertyValue: 400_000_000_00,
    downPayment: 120_000_000_00,
    amount: 280_000_000_00,
    rateValue: 12.5,
    termMonths: 240,
    rateChanges: [buildRateChange({ fromMonth: 9, rateValue: 11.5 })],
    extraPayments: [buildExtraPayment({ month: 6, amount: 2_000_000_00, intervalMonths: 6 })],
  },
  {
    ageHours: 320,
    id: 'television',
    name: 'Televisor',
    product: 'INSTALLMENT_CARD',
    amount: 2_400_000_00,
    rateValue: 28.19,
    termMonths: 24,
    amortizationSystem: 'CONSTANT_PRINCIPAL',
    fees: [buildFee({ label: 'Cuota de manejo', value: 25_000_00 })],
  },
  {
    ageHours: 340,
    id: 'groceries',
    name: 'Mercado',
    product: 'SINGLE_CARD',
    amount: 500_000_00,
    rateValue: 0,
    termMonths: 1,
    fees: [buildFee({ label: 'Cuota de manejo', value: 25_000_00 })],
  },
];

export function buildSampleSimulations(currentTime: Date): Simulation[] {
  return SAMPLES.map(({ ageHours, ...offer }) => {
    const updatedAt = new Date(currentTime.getTime() - ageHours * MS_PER_HOUR).toISOString();
    return buildSimulation({ ...offer, updatedAt });
  });
}
