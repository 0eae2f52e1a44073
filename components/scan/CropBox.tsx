import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Crop } from '@/lib/device/images';
import { useColors } from '@/lib/theme/paper-theme';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/lib/theme/tokens';

type Edge = keyof Crop;

const EDGES = ['left', 'top', 'right', 'bottom'] as const;
const SMALLEST_SIDE = 0.2;
const SCREEN_READER_STEP = 0.05;
/** Room for the handles, since Android passes no touch to a view outside its parent. */
const MARGIN = SPACE.xl;

const styles = StyleSheet.create({
  stage: { flex: 1, userSelect: 'none' },
  placed: { position: 'absolute' },
  frame: { position: 'absolute', borderWidth: 2 },
  handle: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: { width: 24, height: 24, borderRadius: RADIUS.pill, borderWidth: 3 },
});

function moveEdge(crop: Crop, edge: Edge, by: number): Crop {
  const limits: Record<Edge, [number, number]> = {
    left: [0, crop.right - SMALLEST_SIDE],
    top: [0, crop.bottom - SMALLEST_SIDE],
    right: [crop.left + SMALLEST_SIDE, 1],
    bottom: [crop.top + SMALLEST_SIDE, 1],
  };
  const [least, most] = limits[edge];
  return { ...crop, [edge]: Math.max(least, Math.min(most, crop[edge] + by)) };
}

interface CropBoxProps {
  uri: string;
  aspectRatio: number;
  crop: Crop;
  onChange(change: (crop: Crop) => Crop): void;
}

/** A photo, as large as fits, with a frame whose four edges can be dragged. */
export function CropBox({ uri, aspectRatio, crop, onChange }: CropBoxProps): ReactElement {
  const { t } = useTranslation();
  const { backdrop, card, tones } = useColors();
  const [stage, setStage] = useState({ width: 0, height: 0 });
  const width = Math.max(0, Math.min(stage.width - 2 * MARGIN, (stage.height - 2 * MARGIN) * aspectRatio));
  const height = width / aspectRatio;
  const photo = { left: (stage.width - width) / 2, top: (stage.height - height) / 2, width, height };
  const frame = {
    left: photo.left + crop.left * width,
    top: photo.top + crop.top * height,
    width: (crop.right - crop.left) * width,
    height: (crop.bottom - crop.top) * height,
  };
  const shade = {
    borderColor: backdrop,
    borderLeftWidth: crop.left * width,
    borderTopWidth: crop.top * height,
    borderRightWidth: (1 - crop.right) * width,
    borderBottomWidth: (1 - crop.bottom) * height,
  };

  const handle = (edge: Edge): ReactElement => {
    const isSide = edge === 'left' || edge === 'right';
    const move = (by: number): void => onChange((before) => moveEdge(before, edge, by));
    const drag = Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onChange(({ changeX, changeY }) => move(isSide ? changeX / width : changeY / height));
    const x = isSide ? photo.left + crop[edge] * width : frame.left + frame.width / 2;
    const y = isSide ? frame.top + frame.height / 2 : photo.top + crop[edge] * height;
    return (
      <GestureDetector key={edge} gesture={drag}>
        <View
          accessible
          role="slider"
          aria-label={t(`scan.edge.${edge}`)}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(crop[edge] * 100)}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            move(nativeEvent.actionName === 'increment' ? SCREEN_READER_STEP : -SCREEN_READER_STEP)
          }
          style={[styles.handle, { left: x - TOUCH_TARGET / 2, top: y - TOUCH_TARGET / 2 }]}
        >
          <View style={[styles.knob, { backgroundColor: card, borderColor: tones.brand.ink }]} />
        </View>
      </GestureDetector>
    );
  };

  return (
    <View style={styles.stage} onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}>
      <Image source={{ uri }} aria-hidden style={[styles.placed, photo]} />
      <View style={[styles.placed, photo, shade]} />
      <View style={[styles.frame, frame, { borderColor: tones.brand.ink }]} />
      {EDGES.map(handle)}
    </View>
  );
}
