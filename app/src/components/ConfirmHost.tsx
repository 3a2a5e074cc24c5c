import { useNotices } from '../store/notices';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

export function ConfirmHost() {
  const question = useNotices((notices) => notices.question);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel, destructive, answer } = question;
  return (
    <Sheet title={title} closeLabel={cancelLabel} onClose={() => answer(false)}>
      {!!message && (
        <Text ink="muted" centred style={{ marginBottom: 8 }}>
          {message}
        </Text>
      )}
      <Button
        label={confirmLabel}
        variant={destructive ? 'destructive' : 'primary'}
        onPress={() => answer(true)}
      />
    </Sheet>
  );
}
