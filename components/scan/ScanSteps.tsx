import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, ButtonRow } from '@/components/ui/Button';
import { showToast } from '@/components/ui/overlays';
import { Frame, goBack } from '@/components/ui/Screen';
import { useFailureText } from '@/components/ui/use-failure';
import { CameraView } from '@/lib/device/camera';
import { WHOLE_PICTURE, aspectRatioOf } from '@/lib/device/images';
import { discardFile } from '@/lib/device/temporary-file';
import { deliverScan } from '@/lib/hooks/use-scan';
import { CropBox } from './CropBox';

interface Photo {
  uri: string;
  aspectRatio: number;
}

const styles = StyleSheet.create({ camera: { flex: 1 } });

/** Work that takes a moment. `done` doesn't run if the user has left the step by then. */
function useStep<Result>(work: () => Promise<Result>, done: (result: Result) => void) {
  const failureText = useFailureText();
  const { mutate, isPending } = useMutation({ mutationFn: work, gcTime: 0 });
  const onError = (error: Error): void => showToast({ message: failureText(error), failed: true });
  return { isPending, start: () => mutate(undefined, { onSuccess: done, onError }) };
}

function CaptureStep({ onPhoto, onBroken }: { onPhoto(photo: Photo): void; onBroken(): void }): ReactElement {
  const { t } = useTranslation();
  const camera = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const capture = useStep(async () => {
    const { uri } = await camera.current!.takePictureAsync({ quality: 0.9 });
    try {
      return { uri, aspectRatio: await aspectRatioOf(uri) };
    } finally {
      // The user has left, so no crop step will come to delete it.
      if (!camera.current) discardFile(uri);
    }
  }, onPhoto);
  const footer = (
    <Button
      kind="filled"
      icon="camera-outline"
      label={t('scan.capture')}
      disabled={!isReady || capture.isPending}
      onPress={capture.start}
    />
  );
  return (
    <Frame title={t('scan.title')} subtitle={t('scan.captureHint')} footer={footer}>
      <CameraView ref={camera} style={styles.camera} onCameraReady={() => setIsReady(true)} onMountError={onBroken} />
    </Frame>
  );
}

function CropStep({ photo, onRetake }: { photo: Photo; onRetake(): void }): ReactElement {
  const { t } = useTranslation();
  const [crop, setCrop] = useState(WHOLE_PICTURE);
  const deliver = useStep(() => deliverScan(photo.uri, crop), goBack);
  // The full-size photo of an ID must not stay in the cache.
  useEffect(() => () => discardFile(photo.uri), [photo.uri]);
  const footer = (
    <ButtonRow>
      <Button grow label={t('scan.retake')} disabled={deliver.isPending} onPress={onRetake} />
      <Button grow kind="filled" label={t('scan.use')} disabled={deliver.isPending} onPress={deliver.start} />
    </ButtonRow>
  );
  return (
    <Frame title={t('scan.title')} subtitle={t('scan.cropHint')} footer={footer}>
      <CropBox {...photo} crop={crop} onChange={setCrop} />
    </Frame>
  );
}

export function ScanSteps({ onBroken }: { onBroken(): void }): ReactElement {
  const [photo, setPhoto] = useState<Photo>();
  return photo ? (
    <CropStep photo={photo} onRetake={() => setPhoto(undefined)} />
  ) : (
    <CaptureStep onPhoto={setPhoto} onBroken={onBroken} />
  );
}
