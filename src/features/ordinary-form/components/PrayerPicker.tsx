import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { Chooser } from '../../../components/ui/Chooser';
import { ListRow } from '../../../components/ui/ListRow';
import { SPACE } from '../../../constants/theme';
import { useTranslate } from '../../../contexts/MenusContext';
import { EUCHARISTIC_PRAYERS, type EucharisticPrayer } from '../../../liturgy/ordinary-form/eucharisticPrayers';

interface PrayerPickerProps {
  prayer: EucharisticPrayer;
  onChoose(prayer: EucharisticPrayer): void;
}

export function PrayerPicker({ prayer, onChoose }: PrayerPickerProps) {
  const t = useTranslate();
  const options = EUCHARISTIC_PRAYERS.map((value) => ({
    value,
    label: t(`ordinaryForm.prayers.${value}`),
    detail: t(`ordinaryForm.prayerDetails.${value}`),
  }));

  return (
    <View style={styles.picker}>
      <Chooser title={t('ordinaryForm.prayer')} options={options} value={prayer} onChoose={onChoose}>
        {(open, chosen) => (
          <Card>
            <ListRow overline={t('ordinaryForm.choosePrayer')} title={chosen} endIcon="chevron-down" onPress={open} />
          </Card>
        )}
      </Chooser>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
});
