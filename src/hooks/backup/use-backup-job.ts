/** One long piece of backup work at a time: its progress, its failure and the way to stop it. */
import { useEffect, useRef, useState } from 'react';

import { BackupError, type BackupProblem } from '@/lib/backup/problem';
import type { OnProgress, Step } from '@/stores/backup/progress';

export interface BackupJob {
  progress?: { step: Step; percent: number };
  problem?: BackupProblem;
  run(work: (onProgress: OnProgress) => Promise<void>): Promise<void>;
  cancel(): void;
}

/** Leaving the screen cancels the work. */
export function useBackupJob(): BackupJob {
  const [step, setStep] = useState<Step>();
  const [percent, setPercent] = useState(0);
  const [problem, setProblem] = useState<BackupProblem>();
  const state = useRef<'idle' | 'running' | 'cancelled'>('idle');

  function cancel(): void {
    if (state.current === 'running') state.current = 'cancelled';
  }

  useEffect(() => cancel, []);

  const onProgress: OnProgress = (at, share) => {
    if (state.current === 'cancelled') throw new Error('Cancelled');
    setStep(at);
    setPercent(Math.floor(share * 100));
  };

  return {
    progress: step && { step, percent },
    problem,
    cancel,
    async run(work) {
      if (state.current !== 'idle') return;
      state.current = 'running';
      setProblem(undefined);
      await work(onProgress).catch((error: unknown) => {
        // Every failed read has a name already, which leaves the writes.
        if (state.current !== 'cancelled') {
          setProblem(error instanceof BackupError ? error.problem : 'noRoom');
        }
      });
      state.current = 'idle';
      setStep(undefined);
    },
  };
}
