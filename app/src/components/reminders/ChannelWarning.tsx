import type { Channel } from '@fleet/core/recipients';
import { useTranslation } from 'react-i18next';
import { useChannels } from '../../hooks/deliveries';
import { Notice } from '../Notice';

/** Says beforehand which of the channels that a form would use are not set up. */
export function ChannelWarning({ channels }: { channels: readonly Channel[] }) {
  const { t } = useTranslation('messaging');
  const { data: setUp } = useChannels();
  return channels
    .filter((channel) => setUp?.[channel] === false)
    .map((channel) => <Notice key={channel} message={t(`notSetUp.${channel}`)} />);
}
