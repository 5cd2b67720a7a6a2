import {
  discardVoiceDraft,
  saveVoiceDraft,
  type VoiceDraft,
} from '@poker-journal/storage/voice/voiceDrafts';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useStore } from '../../data/store.ts';
import { useServices } from '../../services/services.ts';
import { IconButton } from '../../ui/controls/Button.tsx';
import { Header } from '../../ui/layout/Header.tsx';
import { useClose } from '../../ui/layout/useClose.ts';
import { useAction } from '../../ui/useAction.ts';

export function ReviewHeader({ children }: { children?: ReactNode }): ReactNode {
  return <Header title="Voice review" trailing={children} />;
}

interface EditTranscriptButtonProps {
  draft: Pick<VoiceDraft, 'id' | 'transcript'>;
  hasFormChanges?: boolean;
}

/** Returns the draft to the recording step. */
export function EditTranscriptButton({
  draft,
  hasFormChanges = false,
}: EditTranscriptButtonProps): ReactNode {
  const store = useStore();
  const { confirmAction } = useServices();
  const editAction = useAction(async () => {
    const isConfirmed =
      !hasFormChanges ||
      (await confirmAction({
        title: 'Edit what you said?',
        message: 'The form is filled in again afterwards, without your changes.',
        confirmLabel: 'Edit',
      }));
    if (isConfirmed) await saveVoiceDraft(store, draft.id, draft.transcript);
  });
  return (
    <IconButton
      icon={Pencil}
      label="Edit transcript"
      color="textSecondary"
      onPress={editAction.runOperation}
    />
  );
}

interface DiscardReviewButtonProps {
  draftId: string;
  /** Called before the screen closes. */
  onDiscarded?: () => void;
}

export function DiscardReviewButton({ draftId, onDiscarded }: DiscardReviewButtonProps): ReactNode {
  const store = useStore();
  const { confirmAction } = useServices();
  const closeScreen = useClose();
  const discardAction = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: 'Discard this review?',
      message: 'What you said is deleted. Your sessions stay as they are.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await discardVoiceDraft(store, draftId);
    onDiscarded?.();
    closeScreen();
  });
  return (
    <IconButton
      icon={Trash}
      label="Discard review"
      color="textSecondary"
      onPress={discardAction.runOperation}
    />
  );
}
