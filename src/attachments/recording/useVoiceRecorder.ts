import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/services/ServicesContext';
import { usePatient } from '@/session/PatientContext';
import { useSession } from '@/session/sessionStore';

import { useFileContext } from '../context';
import { normaliseTitle } from '../files/fileNames';
import { createDefaultTitle } from '../format';
import type { Parent } from '../repository';
import { RecordingController, useActiveRecording } from './RecordingController';

let activeController: RecordingController | null = null;

/** No method rejects: each tells the user its own outcome. */
export interface VoiceRecorder {
  /** The record that is being recorded into, if any. */
  recordingParentId: string | null;
  isMicrophoneDenied: boolean;
  /** Resolves to whether recording has started. title names the voice note. */
  startRecording(target: Parent & { title?: string }): Promise<boolean>;
  resumeRecording(): void;
  /** Resolves once the voice note is saved. Does nothing if no recording is running. */
  stopRecording(): Promise<void>;
}

export function useVoiceRecorder(): VoiceRecorder {
  const { recorder } = useServices();
  const ownerId = usePatient().id;
  // Read again on foregrounding, which is how the user returns from the phone's settings.
  const permission = useQuery({
    queryKey: ['isMicrophoneDenied'],
    queryFn: () => recorder.isPermissionDenied(),
    gcTime: 0,
  });
  return {
    recordingParentId: useActiveRecording(({ recording }) => recording?.parent.parentId ?? null),
    isMicrophoneDenied: permission.data ?? false,
    async startRecording({ parentType, parentId, title = '' }) {
      const isStarted = await activeController?.startRecording(
        { ownerId, parentType, parentId },
        normaliseTitle(title) || createDefaultTitle('voice'),
      );
      void permission.refetch();
      return isStarted ?? false;
    },
    resumeRecording: () => activeController?.resumeRecording(),
    stopRecording: async () => activeController?.stopRecording(),
  };
}

/** Gives the account its RecordingController, and recovers what an earlier run left unsaved. */
export function useRecordingController(): void {
  const context = useFileContext();
  useEffect(() => {
    const controller = new RecordingController(context);
    activeController = controller;
    void controller.recoverRecordings();
    return () => {
      activeController = null;
      const isAccountErased = useSession.getState().account === null;
      void controller.abandonRecording({ deletesTake: isAccountErased });
    };
  }, [context]);
}
