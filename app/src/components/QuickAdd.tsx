import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCan } from '../hooks/session';
import { PlusButton } from './Button';
import { Sheet, SheetOption } from './Sheet';

/** What the user's role may add. */
export function useQuickAddOptions() {
  const { navigate } = useNavigation();
  const [documents, fleet, reminders] = [
    useCan('doc.view', 'doc.edit'),
    useCan('doc.view', 'fleet.edit'),
    useCan('doc.view', 'reminder.edit'),
  ];
  const options = [
    { name: 'document', icon: 'file-alt', allowed: documents, open: () => navigate('DocumentForm') },
    {
      name: 'vehicle',
      icon: 'truck',
      allowed: fleet,
      open: () => navigate('HolderForm', { kind: 'vehicle' }),
    },
    {
      name: 'driver',
      icon: 'id-card',
      allowed: fleet,
      open: () => navigate('HolderForm', { kind: 'driver' }),
    },
    { name: 'reminder', icon: 'bell', allowed: reminders, open: () => navigate('ReminderForm') },
  ] as const;
  return options.filter(({ allowed }) => allowed);
}

export function QuickAdd({ docked }: { docked?: boolean }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const options = useQuickAddOptions();
  if (options.length === 0) return null;
  return (
    <>
      <PlusButton docked={docked} label={t('quickAdd.title')} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={t('quickAdd.title')} onClose={() => setOpen(false)}>
        {options.map((option) => (
          <SheetOption
            key={option.name}
            icon={option.icon}
            label={t(`quickAdd.${option.name}`)}
            onPress={() => {
              setOpen(false);
              option.open();
            }}
          />
        ))}
      </Sheet>
    </>
  );
}
