import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, ScrollView } from 'react-native';

import { pageStyles } from '../../../components/ui/Page';

interface ColumnProps {
  /** When this changes, the column returns to its top. */
  subject?: string;
  children: ReactNode;
}

/** Cards under the field. One tap opens a row while the keyboard is up, and scrolling puts the keyboard away. */
export function Column({ subject, children }: ColumnProps) {
  const view = useRef<ScrollView>(null);
  useEffect(() => view.current?.scrollTo({ y: 0, animated: false }), [subject]);
  return (
    <ScrollView
      ref={view}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={pageStyles.column}
    >
      {children}
    </ScrollView>
  );
}
