import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { useSettings } from '../../contexts/SettingsContext';
import type { Sitting } from '../../hooks/useSitting';
import { bearingsAt } from '../../liturgy/bearings';
import { propersAmong } from '../../liturgy/mass/propersOnly';
import { momentAt } from '../../liturgy/mass/scenes';
import { placeIn } from '../../liturgy/place';
import type { Block } from '../../liturgy/text';
import { BlockRow } from './BlockRow';
import { BuildNotice } from './BuildNotice';
import { Contents } from './Contents';
import { KeyOffer } from './mass/KeyOffer';
import { MassContents } from './mass/MassContents';
import { PrayersAfter } from './mass/Prayers';
import { present, type ShownBlock } from './present';
import { ProgressLine } from './ProgressLine';
import { RunningHead } from './RunningHead';
import { TextList } from './TextList';
import { Toolbar } from './Toolbar';
import { useHeldPlace } from './useHeldPlace';
import { useParts, type Part } from './useParts';
import { useRibbon } from './useRibbon';

/** The blocks that are shown on either side of one. */
export interface Neighbours {
  previous?: Block;
  next?: Block;
}

export interface OpenTextProps {
  sitting: Pick<Sitting, 'text' | 'start' | 'opening' | 'change' | 'moveTo'>;
  blocks: readonly Block[];
  /** Draws a control inside the text, under a block. */
  renderAfter?(block: Block, neighbours: Neighbours): ReactNode;
  /** Stands between the text and the toolbar. */
  footer?: ReactNode;
  /** Draws another Contents than that of this text alone. */
  renderContents?(sheet: { blockId: string; onClose(): void }): ReactNode;
}

/** In rows: about three screens. */
const LONG_TEXT = 30;

/** A text whose words have been read, with its toolbar. */
export function OpenText({ sitting, blocks, renderAfter, footer, renderContents }: OpenTextProps) {
  const { language, displayMode, fontStep } = useSettings();
  const { width, fontScale } = useWindowDimensions();
  const mass = sitting.text.kind === 'latin-mass' ? sitting.text : undefined;
  const isPropersOnly = mass?.only === 'propers';
  const shown = useMemo(
    () => present(isPropersOnly ? propersAmong(blocks) : blocks, language, displayMode),
    [blocks, isPropersOnly, language, displayMode],
  );

  const [showsContents, setShowsContents] = useState(false);

  const listRef = useRef<FlashListRef<ShownBlock>>(null);
  const { startRow, hasSettled, blockBeingRead, placeBeingRead, goTo, listeners } = useHeldPlace({
    listRef,
    blocks,
    shown,
    measure: `${fontStep} ${fontScale} ${width}`,
    start: sitting.start,
    onMove: sitting.moveTo,
  });

  const ribbon = useRibbon(sitting.text, blocks, blockBeingRead, placeBeingRead);
  const { parts, current, progress } = useParts(shown, blockBeingRead);
  const contents = {
    parts,
    current,
    onClose: () => setShowsContents(false),
    onChoose({ block }: Part) {
      setShowsContents(false);
      goTo(placeIn(block));
    },
  };
  const isMass = mass !== undefined || sitting.text.kind === 'order-of-mass';
  // A page of a devotion is named by its footer.
  const isLong = isMass || (!footer && shown.length >= LONG_TEXT);

  function contentsSheet(): ReactNode {
    if (renderContents) return renderContents({ blockId: blockBeingRead, onClose: contents.onClose });
    if (mass) return <MassContents {...contents} mass={mass} blocks={blocks} onChange={sitting.change} />;
    return <Contents {...contents} />;
  }

  return (
    <>
      {isLong && parts.length > 1 && current && (
        <RunningHead
          parts={parts}
          current={current}
          bearings={isMass ? bearingsAt(blocks, blockBeingRead) : undefined}
          moment={mass && momentAt(blocks, blockBeingRead, mass.form)}
          onStep={contents.onChoose}
        />
      )}
      {isLong && <ProgressLine progress={progress} />}
      <TextList
        ref={listRef}
        shown={shown}
        startRow={startRow}
        hasSettled={hasSettled}
        listeners={listeners}
        renderItem={({ item, index }) => (
          <>
            {index === 0 && <BuildNotice />}
            {index === 0 && mass && <KeyOffer />}
            <BlockRow shown={item} isFirst={index === 0} />
            {mass && <PrayersAfter block={item.block} isLast={index === shown.length - 1} />}
            {renderAfter?.(item.block, { previous: shown[index - 1]?.block, next: shown[index + 1]?.block })}
          </>
        )}
      />
      {footer}
      <Toolbar {...ribbon} onContents={() => setShowsContents(true)} />
      {showsContents && contentsSheet()}
    </>
  );
}
