import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../../constants/theme';
import { useTranslate } from '../../../contexts/MenusContext';
import { useSettings } from '../../../contexts/SettingsContext';
import { usePalette } from '../../../contexts/ThemeContext';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/IconButton';
import { Sheet } from '../../ui/Sheet';
import { Key } from './Key';
import { MarginLink } from './MarginLink';

/** Offers the key at the top of the Mass, until it has been read or waved away. */
export function KeyOffer() {
  const t = useTranslate();
  const palette = usePalette();
  const { knowsKey, choose } = useSettings();
  const [isOpen, setOpen] = useState(false);
  if (knowsKey) return null;

  const withdraw = (): void => choose('knowsKey', true);
  return (
    <View style={[styles.offer, { borderColor: palette.line }]}>
      <MarginLink icon="help-circle-outline" label={t('guide.key.offer')} onPress={() => setOpen(true)} />
      <IconButton icon="close" label={t('guide.key.decline')} onPress={withdraw} />
      {isOpen && (
        <Sheet title={t('guide.key.title')} onClose={withdraw}>
          <Key />
          <AppText variant="caption" tone="muted" centred>
            {t('guide.key.stays')}
          </AppText>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: SPACE.xs,
    borderBottomWidth: 1,
  },
});
