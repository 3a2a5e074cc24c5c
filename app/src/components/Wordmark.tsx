import { useTranslation } from 'react-i18next';
import { Text } from './Text';

export function Wordmark({ size = 22 }: { size?: number }) {
  const [first, second] = useTranslation().t('appName').split(' ');
  return (
    <Text variant="title" role="heading" aria-level={1} style={{ fontSize: size }}>
      {first}
      <Text variant="title" ink="accent" style={{ fontSize: size }}>
        {second}
      </Text>
    </Text>
  );
}
