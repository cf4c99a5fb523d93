import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CapShortcuts } from './CapShortcuts';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useMarketLocalizer } from '../../hooks/useLocalizer';
import { useMarketRule } from '../../hooks/useMarketRule';
import { useSettingsStore, useToastStore } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import { createDraftFromRule, validateCapDraft } from '../../lib/form/capDraft';
import { joinDetails } from '../../lib/i18n/joinTexts';
import { convertCap } from '../../lib/loan/rateCap';
import type { MarketRule } from '../../lib/market/marketRules';
import { MARKET_CODES } from '../../lib/market/markets';
import { DEFAULT_SETTINGS } from '../../lib/settings/settings';
import { PERCENT_INPUT_PROPS } from '../form/inputPresets';
import { DateField } from '../ui/DateField';
import { EditorScreen } from '../ui/EditorScreen';
import { TextField } from '../ui/TextField';
import { Caption } from '../ui/Typography';

const EQUIVALENT_RATE_TYPES = ['MN', 'AN'] as const;

export function CapEditor(): ReactElement {
  const params = useLocalSearchParams<{ marketCode?: string }>();
  const marketCode =
    MARKET_CODES.find((code) => code === params.marketCode) ?? DEFAULT_SETTINGS.marketCode;
  const rule = useMarketRule(marketCode);
  const localizer = useMarketLocalizer(marketCode);
  const { getText, formatRate } = localizer;
  const today = useToday();
  const { runTask } = useExclusiveTask();
  const saveMarketRule = useSettingsStore((state) => state.saveMarketRule);
  const addStatusToast = useToastStore((state) => state.addStatusToast);
  const form = useEditorForm({
    localizer,
    createDraft: () => createDraftFromRule(rule, localizer),
    validateDraft: (draft) => validateCapDraft(draft, rule),
  });
  const capAE = form.value?.usuryCapAE;
  const equivalents = capAE
    ? EQUIVALENT_RATE_TYPES.map((rateType) => formatRate(convertCap(capAE, rateType)))
    : [];

  /** A new value takes today's date, unless the user has picked one. */
  function updateCapText(capText: string): void {
    const hasPickedDate = form.draft.capEffectiveDate !== rule.capEffectiveDate;
    form.updateDraft(hasPickedDate ? { capText } : { capText, capEffectiveDate: today });
  }

  function saveRule(updatedRule: MarketRule): void {
    runTask(async () => {
      await saveMarketRule(updatedRule);
      form.closeEditor();
      addStatusToast('success', getText('settings.capSaved'));
    }).catch(() => addStatusToast('error', getText('common.saveFailed')));
  }

  return (
    <EditorScreen
      form={form}
      title={getText('settings.capTitle', { market: getText(`markets.${marketCode}.shortName`) })}
      submitLabel={getText('common.save')}
      onSubmit={saveRule}
    >
      <TextField
        {...PERCENT_INPUT_PROPS}
        label={getText('settings.capValue')}
        value={form.draft.capText}
        hint={joinDetails(...equivalents)}
        errorMessage={form.getErrorMessage('cap')}
        onChangeText={updateCapText}
      />
      <DateField
        label={getText('settings.capDate')}
        value={form.draft.capEffectiveDate}
        onChange={(capEffectiveDate) => form.updateDraft({ capEffectiveDate })}
      />
      <Caption>{getText(`markets.${marketCode}.capSource`)}</Caption>
      <CapShortcuts rule={form.value ?? rule} onSave={saveRule} />
    </EditorScreen>
  );
}
