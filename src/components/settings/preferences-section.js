import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { ListRow, ListSection, SegmentedControl } from "@/components/ui";
import {
  appearanceChanged,
  languageChanged,
  selectAppearance,
  selectLanguagePreference,
} from "@/lib/store/settings-slice";

function PreferenceRow({ icon, label, ...controlProps }) {
  return (
    <View>
      <ListRow icon={icon} title={label} />
      <View className="-mt-1 px-3 pb-3">
        <SegmentedControl label={label} {...controlProps} />
      </View>
    </View>
  );
}

export function PreferencesSection() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const language = useSelector(selectLanguagePreference);
  const appearance = useSelector(selectAppearance);

  return (
    <ListSection title={t("settings.preferences")}>
      <PreferenceRow
        icon="globe"
        label={t("settings.language")}
        value={language}
        // A language keeps its own name, so that its speakers can find it from any other.
        options={[
          { value: "system", label: t("settings.system") },
          { value: "en", label: "English" },
          { value: "pl", label: "Polski" },
        ]}
        onChange={(value) => dispatch(languageChanged(value))}
      />
      <PreferenceRow
        icon="moon"
        label={t("settings.appearance")}
        value={appearance}
        options={["system", "light", "dark"].map((value) => ({
          value,
          label: t(`settings.${value}`),
        }))}
        onChange={(value) => dispatch(appearanceChanged(value))}
      />
    </ListSection>
  );
}
