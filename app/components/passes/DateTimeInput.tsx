import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useCalendars } from "expo-localization";
import type { ReactNode } from "react";
import { Platform, Pressable, StyleSheet } from "react-native";
import { Text } from "components/Text";
import { usePassWords } from "utils/passWords";
import { GUTTER, PRESSED_OPACITY, useIsDark, usePalette } from "utils/theme";
import type { DateTimeInputProps } from "./DateTimeInput.types";

function IosInput({ label, value, onChange, testID }: DateTimeInputProps): ReactNode {
  return (
    <DateTimePicker
      mode="datetime"
      display="compact"
      value={new Date(value)}
      onValueChange={(_, date) => onChange(date.getTime())}
      accentColor={usePalette().accent}
      themeVariant={useIsDark() ? "dark" : "light"}
      accessibilityLabel={label}
      testID={testID}
      style={styles.picker}
    />
  );
}

/** Android has no picker for both, so it asks for the day and then the time. */
function AndroidInput({ label, value, onChange, testID }: DateTimeInputProps): ReactNode {
  const shown = usePassWords().when(value);
  const [{ uses24hourClock }] = useCalendars();

  const pickTime = (day: Date): void =>
    DateTimePickerAndroid.open({
      mode: "time",
      value: day,
      is24Hour: uses24hourClock ?? undefined,
      onValueChange: (_, date) => onChange(date.getTime()),
    });
  const pickDay = (): void =>
    DateTimePickerAndroid.open({
      mode: "date",
      value: new Date(value),
      onValueChange: (_, day) => pickTime(day),
    });

  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${shown}`}
      onPress={pickDay}
      testID={testID}
      style={({ pressed }) => [styles.button, pressed && { opacity: PRESSED_OPACITY }]}
    >
      <Text>{shown}</Text>
    </Pressable>
  );
}

export const DateTimeInput = Platform.OS === "android" ? AndroidInput : IosInput;

const styles = StyleSheet.create({
  picker: { alignSelf: "flex-start", margin: 10 },
  button: { minHeight: 54, paddingHorizontal: GUTTER, justifyContent: "center" },
});
