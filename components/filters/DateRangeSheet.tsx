import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { OptionRow } from '@/components/ui/OptionRow';
import { Sheet } from '@/components/ui/Sheet';
import { useDraft } from '@/hooks/filters/useDraft';
import { useStores } from '@/hooks/useStores';
import { applyPreset, type DatePreset, type DateRange } from '@/utils/dateRange';

import { CustomDateFields } from './CustomDateFields';

interface DateRangeSheetProps {
  isVisible: boolean;
  presets: readonly DatePreset[];
  range: DateRange;
  onApply: (range: DateRange) => void;
  onClose: () => void;
}

/** A preset applies at once. A custom range applies on "Done". */
export function DateRangeSheet({ isVisible, presets, range, onApply, onClose }: DateRangeSheetProps): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const [draft, setDraft] = useDraft(range, isVisible);

  function handleApply(selectedRange: DateRange): void {
    onApply(selectedRange);
    onClose();
  }

  function handlePresetPress(preset: DatePreset): void {
    const selectedRange = applyPreset(draft, preset, stores);
    setDraft(selectedRange);
    if (preset !== 'custom') handleApply(selectedRange);
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('filters.dates')}
      onClose={onClose}
      footer={draft.preset === 'custom' && <Button label={t('filters.done')} onPress={() => handleApply(draft)} />}
    >
      <View role="radiogroup" aria-label={t('filters.dates')}>
        {presets.map((preset) => (
          <OptionRow
            key={preset}
            role="radio"
            title={t(`filters.presets.${preset}`)}
            isSelected={preset === draft.preset}
            onPress={() => handlePresetPress(preset)}
          />
        ))}
      </View>
      {draft.preset === 'custom' && <CustomDateFields range={draft} onChange={setDraft} />}
    </Sheet>
  );
}
