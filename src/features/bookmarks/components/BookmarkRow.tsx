import compact from 'lodash/compact';

import { ListRow } from '../../../components/ui/ListRow';
import { SECTION_ICONS } from '../../../components/ui/sectionIcons';
import { SECTION_OF_TEXT } from '../../../constants/sections';
import { useTranslate } from '../../../contexts/MenusContext';
import { useSettings } from '../../../contexts/SettingsContext';
import { useNameText } from '../../../hooks/useNameText';
import { useOpenPlace } from '../../../hooks/useOpenPlace';
import { parseTextRef, type TextRef } from '../../../liturgy/textRef';
import type { Bookmark } from '../../../services/storage/bookmarks';
import { useRecut } from '../hooks/useRecut';
import { UnreadableRow } from './UnreadableRow';

interface BookmarkRowProps {
  stored: Bookmark;
  onDelete(): void;
}

/** Names what was marked: its part, its opening words and its text. */
export function BookmarkRow({ stored, onDelete }: BookmarkRowProps) {
  const t = useTranslate();
  const { language, displayMode } = useSettings();
  const nameText = useNameText();
  const openPlace = useOpenPlace();
  const { bookmark, whenRecut } = useRecut(stored);

  const text = parseTextRef(bookmark.textId);
  if (!text) return <UnreadableRow onDelete={onDelete} />;
  const { title, detail } = nameText(text);
  const { excerpt, format1Label } = bookmark;
  const heading = excerpt?.heading[language] || format1Label || title;

  async function open(shown: TextRef): Promise<void> {
    const { textId, place } = await whenRecut();
    openPlace(parseTextRef(textId) ?? shown, place);
  }

  return (
    <ListRow
      icon={SECTION_ICONS[SECTION_OF_TEXT[text.kind]]}
      title={heading}
      quote={(displayMode === 'latin' && excerpt?.words.la) || excerpt?.words[language]}
      detail={compact([heading !== title && title, detail]).join(' · ')}
      accessibilityActions={[{ name: 'delete', label: t('bookmarks.delete') }]}
      onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && onDelete()}
      onPress={() => void open(text)}
    />
  );
}
