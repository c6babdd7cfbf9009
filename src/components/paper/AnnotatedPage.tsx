import { Image } from 'expo-image';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { INK_COLORS, layOutAnnotations, NOTE_FONT_SIZE } from '../../lib/paper/annotationLayout';
import { getAspectRatio, isSideways, type ViewablePage } from '../../lib/paper/pages';
import { fonts, lightColors } from '../../theme';

type Props = {
  page: ViewablePage;
  width: number;
  /** Keeps the image's full resolution in memory, for zooming. */
  isZoomable?: boolean;
  onLoadError?: () => void;
};

/** The untouched page image, rotated, with its annotations drawn over it. */
export function AnnotatedPage({ page, width, isZoomable, onLoadError }: Props) {
  const height = width / getAspectRatio(page);
  const imageSize = isSideways(page) ? { width: height, height: width } : { width, height };
  const rotate = `${(page.markup?.quarterTurns ?? 0) * 90}deg`;
  const { viewBox, strokes, notes } = layOutAnnotations(page);
  const fontSize = width * NOTE_FONT_SIZE;

  return (
    <View aria-hidden pointerEvents="none" style={[styles.page, { width, height }]}>
      <Image
        source={page.uri}
        accessibilityLabel=""
        recyclingKey={page.uri}
        allowDownscaling={!isZoomable}
        onError={onLoadError}
        style={[styles.image, imageSize, { transform: [{ rotate }] }]}
      />
      {strokes.length > 0 && (
        <Svg width={width} height={height} viewBox={viewBox} style={styles.overlay}>
          {strokes.map(({ path, color, width: strokeWidth }, index) => (
            <Path
              key={index}
              d={path}
              stroke={color}
              strokeWidth={strokeWidth}
              strokeLinecap="round"
              strokeLinejoin="round"
              fill="none"
            />
          ))}
        </Svg>
      )}
      {notes.map(({ text, position }, index) => (
        <View
          key={index}
          style={[
            styles.note,
            position,
            {
              borderRadius: fontSize * 0.7,
              paddingHorizontal: fontSize * 0.6,
              paddingVertical: fontSize * 0.25,
            },
          ]}
        >
          {/* A note is part of the page and zooms with it, so the system's font scale does not apply. */}
          <Text allowFontScaling={false} style={[styles.noteText, { fontSize, lineHeight: fontSize * 1.3 }]}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: lightColors.surface,
  },
  image: { position: 'absolute' },
  overlay: { position: 'absolute', top: 0, left: 0 },
  note: { position: 'absolute', backgroundColor: INK_COLORS.noteBackground },
  noteText: { fontFamily: fonts.semibold, color: INK_COLORS.note },
});
