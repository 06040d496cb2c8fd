import { Fragment, useEffect, useEffectEvent, useImperativeHandle, useLayoutEffect } from 'react';
import { View } from 'react-native';

/**
 * Stands in for FlashList, which needs a layout engine that Jest lacks. It draws every row, and gives each a height
 * that grows with its words, so that a change of language or mode moves the rows as it does on a phone.
 * test/browser holds the real list to the same behaviour.
 */
const WIDTH = 390;
const HEIGHT = 700;
const heightOf = (item) => 40 + item.columns.reduce((letters, { text }) => letters + text.length, 0);

const lists = [];

function layoutOf(data, index) {
  if (!data[index]) return undefined;
  const y = data.slice(0, index).reduce((sum, item) => sum + heightOf(item), 0);
  return { x: 0, y, width: WIDTH, height: heightOf(data[index]) };
}

function scroll(list, y) {
  list.y = y;
  list.props.onScroll({
    nativeEvent: { contentOffset: { x: 0, y }, layoutMeasurement: { width: WIDTH, height: HEIGHT } },
  });
}

export function FlashList({ ref, ...props }) {
  useLayoutEffect(() => {
    const list = { ref, y: 0 };
    lists.push(list);
    return () => void lists.splice(lists.indexOf(list), 1);
  }, [ref]);

  useImperativeHandle(ref, () => {
    const list = Object.assign(
      lists.find((each) => each.ref === ref),
      { props },
    );
    return {
      getLayout: (index) => layoutOf(props.data, index),
      getWindowSize: () => ({ width: WIDTH }),
      scrollToOffset: ({ offset }) => scroll(list, offset),
    };
  });

  const onLoad = useEffectEvent(props.onLoad);
  useEffect(() => onLoad(), []);

  return (
    <View testID={props.testID}>
      {props.data.map((item, index) => (
        <Fragment key={props.keyExtractor(item)}>{props.renderItem({ item, index })}</Fragment>
      ))}
    </View>
  );
}

/** The shown block at the top of the text that was opened last. */
export function topItem() {
  const { props, y } = lists.at(-1);
  return props.data.findLast((_, index) => layoutOf(props.data, index).y <= y);
}

/** Drags that text until the first block that matches is at the top, or some pixels below it. */
export function dragTo(matches, below = 0) {
  const list = lists.at(-1);
  const row = layoutOf(list.props.data, list.props.data.findIndex(matches));
  if (!row) throw new Error('No block of the open text matches');
  list.props.onScrollBeginDrag();
  scroll(list, row.y - below);
}
