import { InputUnit, type FramedInputProps } from '../ui/Input';

export const CURRENCY_PREFIX = <InputUnit>$</InputUnit>;

export const PERCENT_INPUT_PROPS: Partial<FramedInputProps> = {
  inputMode: 'decimal',
  suffix: <InputUnit>%</InputUnit>,
};
