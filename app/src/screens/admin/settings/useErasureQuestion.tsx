import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from 'components/ConfirmSheet';

interface Pending {
  days: number;
  answer: (agreed: boolean) => void;
}

interface ErasureQuestion {
  ask: (days?: number | null) => Promise<boolean>;
  sheet: ReactElement | null;
}

/** A shorter time erases names for good, so a slip of the finger must not be enough. */
export function useErasureQuestion(savedDays: number | null): ErasureQuestion {
  const {t} = useTranslation();
  const [pending, setPending] = useState<Pending | null>(null);

  function answer(agreed: boolean): void {
    pending?.answer(agreed);
    setPending(null);
  }

  return {
    ask: (days) =>
      days && days < (savedDays ?? Infinity)
        ? new Promise((resolve) => setPending({days, answer: resolve}))
        : Promise.resolve(true),
    sheet: pending && (
      <ConfirmSheet
        danger
        visible
        title={t('admin.settings.askErase', {count: pending.days})}
        message={t('admin.settings.erasing')}
        confirmLabel={t('admin.settings.saveAndErase')}
        onConfirm={() => answer(true)}
        onCancel={() => answer(false)}
      />
    ),
  };
}
