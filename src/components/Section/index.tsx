import {Card} from 'components/Card';
import {Text} from 'components/Text';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {styles} from './styles';

type Props = {title: string; errorMessage?: string; children: ReactNode};

/** A titled card of ListRow children. */
export function Section({title, errorMessage, children}: Props) {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="label" tone="muted">
        {title}
      </Text>
      <Card variant="list">{children}</Card>
      {errorMessage ? (
        <Text role="alert" variant="caption" tone="brand">
          {errorMessage}
        </Text>
      ) : null}
    </View>
  );
}
