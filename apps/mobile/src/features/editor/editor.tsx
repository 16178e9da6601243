import { isValidTicket } from '@lotto/core';
import { router } from 'expo-router';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type ScrollView, View } from 'react-native';
import type { Item } from '@/data';
import { finishScanByHand, type ScanNotes, TicketPhoto } from '@/features/scanner';
import { saveFailureMessage } from '@/tickets';
import { Button, FieldError, goBack, Notice, Screen, showToast, space } from '@/ui';
import { EditingContext } from './editing';
import { type TicketForm, toDraft, withRowsSplit, withWholePlays } from './form';
import { FormFields } from './form-fields';
import { keepForm } from './kept-forms';
import { formErrors, type Place } from './marks';
import { ReviewNotice } from './review-notice';
import { acceptsPartialPlay, saveTicket } from './save-ticket';
import { useText } from './strings';
import { useKeptForm } from './use-kept-form';

const PHOTO_HEIGHT = 220;

export interface EditorProps {
  /** What is being edited, which names its unsaved form. */
  name: string;
  opened: TicketForm;
  edited?: Item<'ticket'>;
  notes?: ScanNotes;
  /** A scan that failed, whose ticket is being typed instead. */
  failedPhotoId?: string;
}

export function Editor({ name, opened, edited, notes, failedPhotoId }: EditorProps): ReactElement {
  const t = useText();
  const { form, change, isChanged, isRestored, startOver } = useKeptForm(name, opened);
  const isReview = edited?.body.status === 'needsReview';
  const [refusals, setRefusals] = useState(0);
  const [saving, setSaving] = useState(false);
  const [failure, setFailure] = useState<string>();
  const [anchors] = useState(() => new Map<Place, View>());
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const errors = isReview || refusals > 0 ? formErrors(form) : [];

  useEffect(() => {
    const within = content.current;
    if (refusals === 0 || !within) return;
    let top = Number.POSITIVE_INFINITY;
    for (const { place } of errors) {
      anchors.get(place)?.measureLayout(within, (_x, y) => {
        top = Math.min(top, y);
        scroll.current?.scrollTo({ y: top - space.sm, animated: false });
      });
    }
  }, [refusals]);

  const save = async (): Promise<void> => {
    const final = withRowsSplit(form);
    const draft = toDraft(final);
    change(() => final);
    if (formErrors(final).length > 0 || !isValidTicket(draft)) return setRefusals(refusals + 1);
    if (!(await acceptsPartialPlay(draft))) return change(withWholePlays);
    setSaving(true);
    try {
      const id = await saveTicket(draft, edited);
      // The ticket is safe by now, and a second press would save it twice.
      await Promise.allSettled([keepForm(name), failedPhotoId && finishScanByHand(failedPhotoId, id)]);
      router.dismissTo({ pathname: '/ticket/[id]', params: { id } });
    } catch (error) {
      setFailure(saveFailureMessage(error));
      setSaving(false);
    }
  };

  const leave = (): void => {
    if (isChanged) showToast(t('kept'));
    goBack();
  };

  const toFix = refusals > 0 ? new Set(errors.map(({ place }) => place)).size : 0;
  const footer = (
    <>
      <FieldError message={toFix > 0 ? t('fix', { count: toFix }) : failure} />
      <Button label={t(isReview ? 'confirm' : 'save')} busy={saving} onPress={save} />
    </>
  );
  const photoId = failedPhotoId ?? notes?.photoId;
  const photo = photoId && (
    <TicketPhoto photoId={photoId} rotation={notes?.rotation} maxHeight={PHOTO_HEIGHT} />
  );
  const hasCrops = isReview && Boolean(notes?.doubts.length);
  const plainTitle = edited ? 'editTitle' : 'addTitle';
  return (
    <EditingContext value={{ form, change, errors, anchors, review: isReview ? notes : undefined }}>
      <Screen
        title={t(isReview ? 'reviewTitle' : plainTitle)}
        back={leave}
        footer={footer}
        scrollRef={scroll}
      >
        <View ref={content} collapsable={false} style={{ gap: space.lg }}>
          {isRestored && (
            <Notice message={t('restored')}>
              <Button compact variant="quiet" label={t('startOver')} onPress={startOver} />
            </Notice>
          )}
          {isReview && <ReviewNotice />}
          {!hasCrops && photo}
          <FormFields />
          {hasCrops && photo}
        </View>
      </Screen>
    </EditingContext>
  );
}
