import type { DocumentReminder } from '@fleet/core/contract/reminders';
import type { MovedReminders } from '@fleet/core/reminders';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Layout';
import { SwitchRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useOrganisation } from '../../hooks/session';
import { spellInstant } from '../../utils/instants';

interface Props {
  /** A renewal copies reminders; an edit moves them. */
  purpose: 'carry' | 'move';
  plan: MovedReminders<DocumentReminder>;
  value: boolean;
  onChange(value: boolean): void;
}

/** Offers to let reminders follow a new expiry date, and names those that cannot. */
export function ReminderPlan({ purpose, plan: { moved, leftOut }, ...toggle }: Props) {
  const { t } = useTranslation('documents');
  const { timeZone } = useOrganisation();
  const listed = (reminders: { sendAt: string }[]) => ({
    count: reminders.length,
    times: reminders.map(({ sendAt }) => spellInstant(sendAt, timeZone)).join('; '),
  });
  return (
    <>
      {moved.length > 0 && (
        <Card style={{ paddingVertical: 8 }}>
          <SwitchRow
            {...toggle}
            label={t(`reminders.${purpose}`, listed(moved))}
            hint={t('reminders.newTimes', listed(moved))}
          />
        </Card>
      )}
      {toggle.value && leftOut.length > 0 && (
        <Notice icon="bell-slash" message={t(`reminders.${purpose}Past`, listed(leftOut))} />
      )}
    </>
  );
}
