import { useTranslation } from 'react-i18next';

import { ReminderFields } from '@/components/settings/ReminderFields';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { BackButton } from '@/components/ui/screen/LeaveButton';
import { ScrollScreen } from '@/components/ui/screen/ScrollScreen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Typography } from '@/components/ui/Typography';
import { useReminderControls } from '@/hooks/useReminder';
import { useSettings } from '@/hooks/useSettings';

export default function RemindersRoute() {
  const { t } = useTranslation();
  const settings = useSettings();
  const { isPermissionDenied, changeReminder, toggleReminder, openSystemSettings } =
    useReminderControls();
  const isOn = settings.reminderMode !== 'off';

  return (
    <ScrollScreen title={t('reminders.title')} headerLeft={<BackButton />}>
      <RowGroup>
        <SwitchRow
          icon="bell-outline"
          title={t('reminders.toggle')}
          isOn={isOn}
          onChange={toggleReminder}
        />
      </RowGroup>
      {isPermissionDenied && (
        <Notice isWarning message={t('reminders.denied')}>
          <Button
            variant="outlined"
            icon="open-in-new"
            label={t('reminders.openSettings')}
            onPress={openSystemSettings}
          />
        </Notice>
      )}
      {isOn && <ReminderFields settings={settings} onChange={changeReminder} />}
      <Typography color="muted">{t('reminders.explanation')}</Typography>
    </ScrollScreen>
  );
}
