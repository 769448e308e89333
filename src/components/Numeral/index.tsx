import {Text} from 'components/Text';
import {t} from 'i18n';
import type {Reading} from 'i18n/formatShots';

const unitVariants = {
  display: 'subheading',
  title: 'captionStrong',
  subheading: 'caption',
} as const;

type Props = {reading: Reading; variant: keyof typeof unitVariants};

/** A large number with its unit in small type. */
export function Numeral({reading, variant}: Props) {
  const isMissing = reading.numeral === t('shots.missingValue');
  return (
    <Text
      tone={isMissing ? 'muted' : 'default'}
      variant={variant}
      numberOfLines={1}
      adjustsFontSizeToFit>
      {reading.numeral}
      {reading.unit ? (
        <Text variant={unitVariants[variant]} tone="muted">
          {` ${reading.unit}`}
        </Text>
      ) : null}
    </Text>
  );
}
