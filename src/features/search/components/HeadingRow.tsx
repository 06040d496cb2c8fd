import { ListRow } from '../../../components/ui/ListRow';
import { SECTION_ICONS } from '../../../components/ui/sectionIcons';
import { SECTION_OF_TEXT } from '../../../constants/sections';
import { useOpenPlace } from '../../../hooks/useOpenPlace';
import type { CivilDate } from '../../../liturgy/dates';
import type { Hit } from '../../../liturgy/search/hit';
import { useDescribeHit } from '../hooks/useDescribeHit';

/** A prayer that was found by its heading within a longer text. */
export function HeadingRow({ hit, today }: { hit: Hit; today: CivilDate }) {
  const openPlace = useOpenPlace();
  const { headings, where } = useDescribeHit(today)(hit);
  return (
    <ListRow
      icon={SECTION_ICONS[SECTION_OF_TEXT[hit.text.kind]]}
      overline={headings.at(-2)}
      title={headings.at(-1) ?? ''}
      detail={where}
      onPress={() => openPlace(hit.text, hit.place)}
    />
  );
}
