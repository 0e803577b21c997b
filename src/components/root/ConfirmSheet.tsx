import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import type { Question } from '../../hooks/useOverlays';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';

interface Props extends Question {
  onAnswer(agreed: boolean): void;
}

export function ConfirmSheet({ title, body, yes, no = 'Cancel', destructive, onAnswer }: Props): ReactNode {
  return (
    <Sheet title={title} onDismiss={() => onAnswer(false)}>
      <Text color="secondary" style={styles.body}>
        {body}
      </Text>
      <Button kind={destructive ? 'danger' : 'primary'} label={yes} onPress={() => onAnswer(true)} />
      <Button kind="secondary" label={no} onPress={() => onAnswer(false)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  body: { marginBottom: space.md },
});
