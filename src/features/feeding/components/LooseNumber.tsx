import { FieldFrame } from '@/components/form/FieldFrame';
import { Input } from '@/components/form/Input';
import { type Language, parseDecimal } from '@/domain/numbers';
import type { Problem } from '@/domain/problems';
import { problemText } from '@/i18n';
import { useFormat } from '@/i18n/locale';

/** Null unless the text is a number of zero or more. */
export function readLoose(text: string, language: Language): number | null {
  const value = parseDecimal(text, language);
  return typeof value === 'number' && value >= 0 ? value : null;
}

interface Props {
  label: string;
  unit: string;
  value: string;
  onChange(text: string): void;
  isRequired?: boolean;
  isPositive?: boolean;
}

/** A number that feeds a calculation rather than a record, checked as it is typed. */
export function LooseNumber({ label, unit, value, onChange, isRequired, isPositive }: Props) {
  const { language } = useFormat();

  function problem(): Problem | null {
    if (value.trim() === '' && !isRequired) return null;
    const number = parseDecimal(value, language);
    if (typeof number !== 'number') return number;
    if (isPositive && number <= 0) return { code: 'notPositive' };
    return number < 0 ? { code: 'tooSmall', values: { limit: 0 } } : null;
  }

  const fault = problem();
  return (
    <FieldFrame label={label} error={fault ? problemText(fault) : undefined}>
      <Input
        label={label}
        keyboardType="decimal-pad"
        value={value}
        onChangeText={onChange}
        isInvalid={!!fault}
        trailing={unit}
      />
    </FieldFrame>
  );
}
