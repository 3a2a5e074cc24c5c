import type { CalendarDate } from '@fleet/core/calendar';
import { daysLeftUntil, statusOf } from '@fleet/core/status';
import { useTranslation } from 'react-i18next';
import { useStatusWindow } from '../store/status-window';
import { STATUS_LOOK } from '../theme/status-look';
import { Tag } from './Chip';
import { Row } from './Layout';
import { Text } from './Text';

/** A status as word, icon and colour, with its countdown. It moves on at the organisation's midnight. */
export function ExpiryBadge({ expiryDate }: { expiryDate: CalendarDate }) {
  const { t } = useTranslation();
  const window = useStatusWindow();
  const status = statusOf(expiryDate, window);
  const days = daysLeftUntil(expiryDate, window);
  const { tone, icon } = STATUS_LOOK[status];
  return (
    <Row wrap gap={6} style={{ flexShrink: 1 }}>
      <Tag label={t(`status.${status}`)} tone={tone} icon={icon} />
      <Text variant="caption" ink={status === 'active' ? 'muted' : tone}>
        {days === 0
          ? t('countdown.today')
          : t(days > 0 ? 'countdown.left' : 'countdown.ago', { count: Math.abs(days) })}
      </Text>
    </Row>
  );
}
