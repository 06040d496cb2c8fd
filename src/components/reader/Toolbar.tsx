import { useState } from 'react';

import { useTranslate } from '../../contexts/MenusContext';
import { useSettings } from '../../contexts/SettingsContext';
import { useLanguageChoice } from '../../hooks/useLanguageChoice';
import type { DisplayMode } from '../../services/storage/settings';
import { BarButton, BottomBar } from '../ui/BottomBar';
import { Chooser } from '../ui/Chooser';
import { TypeSheet } from './TypeSheet';

const NEXT_MODE: Record<DisplayMode, DisplayMode> = { side: 'native', native: 'latin', latin: 'side' };

interface ToolbarProps {
  isBookmarked: boolean;
  onContents(): void;
  onBookmark(): void;
}

export function Toolbar({ isBookmarked, onContents, onBookmark }: ToolbarProps) {
  const t = useTranslate();
  const { displayMode, choose } = useSettings();
  const languageChoice = useLanguageChoice();
  const [showsType, setShowsType] = useState(false);
  const mode = t(`modes.${displayMode}`);

  return (
    <BottomBar role="toolbar">
      <BarButton icon="list-outline" label={t('reader.contents')} fitted onPress={onContents} />
      <BarButton
        icon={displayMode === 'side' ? 'book-outline' : 'reader-outline'}
        label={mode}
        aria-label={`${t('settings.displayMode')}: ${mode}`}
        onPress={() => choose('displayMode', NEXT_MODE[displayMode])}
      />
      <Chooser {...languageChoice}>
        {(open, chosen) => (
          <BarButton
            icon="language-outline"
            label={chosen}
            fitted
            aria-label={`${languageChoice.title}: ${chosen}`}
            onPress={open}
          />
        )}
      </Chooser>
      <BarButton
        icon="text-outline"
        label={t('reader.type')}
        fitted
        aria-label={t('reader.typeAndTheme')}
        onPress={() => setShowsType(true)}
      />
      {showsType && <TypeSheet onClose={() => setShowsType(false)} />}
      <BarButton
        icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
        label={t('reader.bookmark')}
        fitted
        selected={isBookmarked}
        onPress={onBookmark}
      />
    </BottomBar>
  );
}
