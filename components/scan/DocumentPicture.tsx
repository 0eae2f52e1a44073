import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { SPACE } from '@/lib/theme/tokens';

const ASPECT_RATIO = 1.5;
const ENLARGEMENT = 2.5;

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: ASPECT_RATIO },
  corner: { position: 'absolute', right: SPACE.xs, bottom: SPACE.xs },
});

const PANNING = {
  nestedScrollEnabled: true,
  keyboardShouldPersistTaps: 'always',
  tabIndex: Platform.OS === 'web' ? 0 : undefined,
} as const;

/** It is enlarged and moved about in its own frame, so the form stays open to type its details into. */
export function DocumentPicture({ uri }: { uri: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const [frameWidth, setFrameWidth] = useState(0);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const width = frameWidth * ENLARGEMENT;
  const picture = (
    <Image
      source={uri ? { uri } : undefined}
      resizeMode="contain"
      accessible
      accessibilityLabel={t('scan.picture')}
      style={isEnlarged ? { width, height: width / ASPECT_RATIO } : styles.frame}
      testID="document-picture"
    />
  );
  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}>
      {isEnlarged ? (
        <ScrollView {...PANNING} style={StyleSheet.absoluteFill}>
          <ScrollView {...PANNING} horizontal>
            {picture}
          </ScrollView>
        </ScrollView>
      ) : (
        picture
      )}
      <View style={styles.corner}>
        <Button
          iconOnly
          icon={isEnlarged ? 'magnify-minus-outline' : 'magnify-plus-outline'}
          label={t(isEnlarged ? 'scan.showWhole' : 'scan.enlarge')}
          onPress={() => setIsEnlarged(!isEnlarged)}
        />
      </View>
    </View>
  );
}
