import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { StaffField, URL_INPUT_PROPS } from "@/components/staff/shared/staff-field";
import {
  Button,
  FieldError,
  FieldLabel,
  IconButton,
  ListRow,
  ListSection,
  Sheet,
} from "@/components/ui";
import {
  getFieldErrorMessage,
  MAX_SOURCE_COUNT,
  validateStaffField,
} from "@/lib/staff/field-rules";
import { isBlankSource } from "@/lib/staff/verdict-form";
import { getDisplayHost } from "@/lib/url";
import { normalizeUrl } from "@/lib/validation";

const BLANK_SOURCE = { title: "", url: "" };

/** Edits a source in place, so closing the sheet in any way keeps what was typed. */
function SourceForm({ initialSource, onChange, onClose }) {
  const { t } = useTranslation();
  // A sheet receives its props one render late, which would move the caret of a controlled input.
  const [source, setSource] = useState(initialSource);
  const [hasTriedClosing, setHasTriedClosing] = useState(!isBlankSource(initialSource));
  const urlInputRef = useRef(null);
  const titleInputRef = useRef(null);
  const urlErrorCode = validateStaffField("sourceUrl", source.url);
  const titleErrorCode = validateStaffField("sourceTitle", source.title);

  function changeSource(changes) {
    setSource({ ...source, ...changes });
    onChange({ ...source, ...changes });
  }

  function confirmSource() {
    setHasTriedClosing(true);
    if (urlErrorCode) urlInputRef.current.focus();
    else if (titleErrorCode) titleInputRef.current.focus();
    else onClose();
  }

  return (
    <>
      <StaffField
        ref={urlInputRef}
        name="sourceUrl"
        value={source.url}
        errorCode={hasTriedClosing ? urlErrorCode : null}
        onChangeText={(url) => changeSource({ url })}
        placeholder="https://"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => titleInputRef.current.focus()}
        {...URL_INPUT_PROPS}
      />
      <StaffField
        ref={titleInputRef}
        name="sourceTitle"
        labelAccessory={t("common.optional")}
        hint={t("staff.sources.titleHint")}
        value={source.title}
        errorCode={titleErrorCode}
        onChangeText={(title) => changeSource({ title })}
        returnKeyType="done"
        onSubmitEditing={confirmSource}
      />
      <View className="mt-1 gap-2">
        <Button label={t("common.done")} onPress={confirmSource} />
        {isBlankSource(source) ? (
          <Button variant="secondary" label={t("common.cancel")} onPress={onClose} />
        ) : null}
      </View>
    </>
  );
}

function SourceRow({ source, errorMessage, onEdit, onRemove }) {
  const { t } = useTranslation();
  const host = getDisplayHost(normalizeUrl(source.url));
  const title = source.title.trim() || host || t("staff.sources.editTitle");

  return (
    <View>
      <View className="flex-row items-center pr-1">
        <View className="flex-1">
          <ListRow
            icon="book-open"
            title={title}
            titleLines={2}
            subtitle={title === host ? undefined : host}
            accessory="none"
            onPress={onEdit}
          />
        </View>
        <IconButton
          icon="x"
          size={18}
          color="foreground-muted"
          label={t("staff.sources.remove", { title })}
          onPress={onRemove}
        />
      </View>
      {errorMessage ? (
        <View className="px-4 pb-3">
          <FieldError message={errorMessage} />
        </View>
      ) : null}
    </View>
  );
}

/** `errors` holds codes by field path, such as "sources[0].url". */
export function SourcesField({ sources, errors, onChange }) {
  const { t } = useTranslation();
  const [editedIndex, setEditedIndex] = useState(null);

  const getSourceErrorMessage = (index) =>
    getFieldErrorMessage(t, "sourceUrl", errors[`sources[${index}].url`]) ??
    getFieldErrorMessage(t, "sourceTitle", errors[`sources[${index}].title`]);

  const replaceEditedSource = (source) =>
    onChange([...sources.slice(0, editedIndex), source, ...sources.slice(editedIndex + 1)]);

  function closeSheet() {
    setEditedIndex(null);
    if (sources.some(isBlankSource)) onChange(sources.filter((source) => !isBlankSource(source)));
  }

  return (
    <View className="gap-1.5">
      <FieldLabel label={t("staff.fields.sources")} accessory={t("staff.sources.minimum")} />
      <ListSection>
        {sources.map((source, index) => (
          <SourceRow
            key={index}
            source={source}
            errorMessage={index === editedIndex ? undefined : getSourceErrorMessage(index)}
            onEdit={() => setEditedIndex(index)}
            onRemove={() => onChange(sources.filter((_, otherIndex) => otherIndex !== index))}
          />
        ))}
        {sources.length < MAX_SOURCE_COUNT ? (
          <ListRow
            icon="plus"
            title={t("staff.sources.add")}
            titleColor="link"
            accessory="none"
            onPress={() => setEditedIndex(sources.length)}
          />
        ) : null}
      </ListSection>
      <FieldError message={getFieldErrorMessage(t, "sources", errors.sources)} />
      <Sheet
        isOpen={editedIndex !== null}
        icon="book-open"
        title={t("staff.sources.editTitle")}
        onClose={closeSheet}
      >
        <SourceForm
          initialSource={sources[editedIndex] ?? BLANK_SOURCE}
          onChange={replaceEditedSource}
          onClose={closeSheet}
        />
      </Sheet>
    </View>
  );
}
