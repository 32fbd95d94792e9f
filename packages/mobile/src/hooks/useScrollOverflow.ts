import { useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Reports whether the ScrollView that receives `scrollProps` has more content than it shows. */
export function useScrollOverflow() {
  const heightsRef = useRef({ viewport: 0, content: 0 });
  const [isOverflowing, setIsOverflowing] = useState(false);

  function setHeight(name: 'viewport' | 'content', height: number): void {
    heightsRef.current[name] = Math.round(height);
    const { viewport, content } = heightsRef.current;
    setIsOverflowing(viewport > 0 && content > viewport);
  }

  const scrollProps: ScrollViewProps = {
    onLayout: event => setHeight('viewport', event.nativeEvent.layout.height),
    onContentSizeChange: (_width, height) => setHeight('content', height),
  };
  return { isOverflowing, scrollProps };
}
