import {Gradient} from 'components/Gradient';
import {Touchable} from 'components/Touchable';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {radius} from 'theme';
import {styles} from './styles';

type Props = {
  children: ReactNode;
  /** `list` has no padding, for ListRow children. */
  variant?: 'plain' | 'highlighted' | 'list';
  onPress?: () => void;
  testID?: string;
};

export function Card({children, variant = 'plain', onPress, testID}: Props) {
  const Container = onPress ? Touchable : View;
  return (
    <Container
      testID={testID}
      {...(onPress && {onPress})}
      style={[styles.card, styles[variant]]}>
      {variant === 'highlighted' && (
        <Gradient variant="brandTint" borderRadius={radius.lg} />
      )}
      {children}
    </Container>
  );
}
