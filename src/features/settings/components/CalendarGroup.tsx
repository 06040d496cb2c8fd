import { Card } from '../../../components/ui/Card';
import { Group } from '../../../components/ui/Group';
import { useTranslate } from '../../../contexts/MenusContext';
import { useSettings } from '../../../contexts/SettingsContext';
import { CALENDARS } from '../../../liturgy/calendar/calendars';
import { SettingRow } from './SettingRow';

export function CalendarGroup() {
  const t = useTranslate();
  const { calendar, choose } = useSettings();
  const options = CALENDARS.map((value) => ({
    value,
    label: t(`settings.calendars.${value}.name`),
    detail: t(`settings.calendars.${value}.detail`),
  }));

  return (
    <Group title={t('sections.latin-mass')}>
      <Card>
        <SettingRow
          icon="calendar-outline"
          title={t('settings.calendar')}
          options={options}
          value={calendar}
          onChoose={(value) => choose('calendar', value)}
        />
      </Card>
    </Group>
  );
}
