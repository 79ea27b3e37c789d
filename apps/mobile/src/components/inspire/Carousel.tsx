import { type ReactElement, useEffect, useRef, useState } from "react";

import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  View,
} from "react-native";

import { ContentCard } from "./ContentCard";
import type { CarouselPage } from "./useInspireScreen";

type Props = {
  pages: CarouselPage[];
  index: number;
  onSwipe(index: number): void;
};

export function Carousel({ pages, index, onSwipe }: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const scrolledTo = useRef(index);
  const [width, setWidth] = useState(0);

  useEffect(() => {
    if (scrolledTo.current === index) return;
    scrolledTo.current = index;
    scroller.current?.scrollTo({ x: index * width, animated: false });
  }, [index, width]);

  function follow({
    nativeEvent,
  }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const nearest = Math.round(nativeEvent.contentOffset.x / width);
    if (nearest === scrolledTo.current) return;
    scrolledTo.current = nearest;
    onSwipe(nearest);
  }

  return (
    <View
      className="-mx-4"
      onLayout={({ nativeEvent }) =>
        setWidth(nativeEvent.layout.width || width)
      }
    >
      {width > 0 && (
        <ScrollView
          ref={scroller}
          testID="inspire.carousel"
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={32}
          onScroll={follow}
          onContentSizeChange={() =>
            scroller.current?.scrollTo({ x: index * width, animated: false })
          }
        >
          {pages.map(({ day, quote, tip }, i) => (
            <View
              key={day}
              testID={i === index ? "inspire.page" : undefined}
              aria-hidden={i !== index}
              className="gap-2 px-4"
              style={{ width }}
            >
              {quote && Math.abs(i - index) <= 1 && (
                <ContentCard
                  isFeatured
                  item={quote}
                  isOutOfSight={i !== index}
                />
              )}
              {tip && Math.abs(i - index) <= 1 && (
                <ContentCard item={tip} isOutOfSight={i !== index} />
              )}
            </View>
          ))}
        </ScrollView>
      )}
    </View>
  );
}
