import { router } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { ResumableZoomRefType } from 'react-native-zoom-toolkit';

import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { WrapRow } from '@/components/Layout';
import { StackHeader } from '@/components/screen/headers';
import { Screen } from '@/components/screen/Screen';
import { ScreenFrame, useContentPadding } from '@/components/screen/ScreenFrame';
import { LoadingState, QueryState } from '@/components/states';
import { getRecord } from '@/db/records';
import { useLocalQuery } from '@/session/localData';
import { spacing } from '@/theme/tokens';

import { MAX_ZOOM_SCALE, ZoomableImage } from '../components/ZoomableImage';
import { useAttachments, useAttachmentUri } from '../hooks/useAttachments';
import { useFileActions } from '../hooks/useFileActions';
import { describeOpenError } from '../messages';
import type { Attachment } from '../repository';

const ZOOM_FACTOR = 2;

export function ImageViewerScreen({ attachmentId }: { attachmentId: string }) {
  const { t } = useTranslation('attachments');
  const query = useLocalQuery(
    ['viewedImage', attachmentId],
    (store) => getRecord(store, 'attachments', attachmentId),
    { keepsPreviousData: true },
  );
  if (query.data) return <ImageViewer attachment={query.data} />;
  return (
    <Screen header={<StackHeader title={t('kinds.image')} />}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

function ImageViewer({ attachment }: { attachment: Attachment }) {
  const { t } = useTranslation(['attachments', 'common']);
  const { title } = attachment;
  const { data: uri, error, refetch } = useAttachmentUri(attachment);
  const { shareFile } = useFileActions(attachment);
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const contentPadding = useContentPadding();

  function multiplyScale(factor: number) {
    const scale = (zoomRef.current?.getState().scale ?? 1) * factor;
    zoomRef.current?.zoom(Math.min(Math.max(scale, 1), MAX_ZOOM_SCALE));
  }

  return (
    <ScreenFrame
      header={
        <StackHeader title={title}>
          <IconButton icon="export-variant" label={t('shareFile', { title })} onPress={shareFile} />
        </StackHeader>
      }
    >
      {uri ? (
        <ZoomableImage key={attachment.id} ref={zoomRef} uri={uri} label={title} />
      ) : (
        <ScrollView contentContainerStyle={styles.placeholder}>
          {error ? (
            <EmptyState
              icon="image-off-outline"
              tone="amber"
              title={t('openFailed')}
              message={describeOpenError(error)}
              action={{ label: t('common:retry'), variant: 'tinted', onPress: refetch }}
            />
          ) : (
            <LoadingState />
          )}
        </ScrollView>
      )}
      <WrapRow style={[styles.toolbar, contentPadding]}>
        <WrapRow>
          <IconButton
            icon="magnify-minus-outline"
            label={t('viewer.zoomOut')}
            isDisabled={!uri}
            onPress={() => multiplyScale(1 / ZOOM_FACTOR)}
          />
          <IconButton
            icon="magnify-plus-outline"
            label={t('viewer.zoomIn')}
            isDisabled={!uri}
            onPress={() => multiplyScale(ZOOM_FACTOR)}
          />
        </WrapRow>
        <ImagePager attachment={attachment} />
      </WrapRow>
    </ScreenFrame>
  );
}

/** Steps through the images of one record, such as the pages of a letter. */
function ImagePager({ attachment }: { attachment: Attachment }) {
  const { t } = useTranslation('attachments');
  const siblings = useAttachments(attachment.parentId).data ?? [];
  const images = siblings.filter(({ kind }) => kind === 'image');
  const index = images.findIndex(({ id }) => id === attachment.id);
  if (images.length < 2) return null;

  const [previous, next] = [images[index - 1], images[index + 1]];
  return (
    <WrapRow gap="md">
      <IconButton
        icon="arrow-left"
        label={t('viewer.previous')}
        isDisabled={!previous}
        onPress={() => router.setParams({ attachmentId: previous?.id })}
      />
      <AppText variant="secondaryLabel">
        {t('viewer.position', { number: index + 1, total: images.length })}
      </AppText>
      <IconButton
        icon="arrow-right"
        label={t('viewer.next')}
        isDisabled={!next}
        onPress={() => router.setParams({ attachmentId: next?.id })}
      />
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
  toolbar: { justifyContent: 'space-between', paddingTop: spacing.md },
});
