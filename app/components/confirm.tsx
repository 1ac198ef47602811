import { Fragment, useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { createStore, useStore } from "utils/store";
import { PillButton } from "./PillButton";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

interface Question {
  title: string;
  detail?: string;
  danger?: boolean;
}

interface Asked extends Question {
  id: number;
  options: { label: string; pick: () => void }[];
  cancel: () => void;
}

const asked = createStore<Asked | null>(null);
let lastId = 0;

/** Asks in a bottom sheet. Gives the chosen option's value, or null when the user backs out. */
export function choose<Value>(
  question: Question,
  options: { label: string; value: Value }[],
): Promise<Value | null> {
  asked.get()?.cancel();
  return new Promise((resolve) => {
    const id = ++lastId;
    const answering = (value: Value | null) => () => {
      if (asked.get()?.id === id) asked.set(null);
      resolve(value);
    };
    asked.set({
      ...question,
      id,
      options: options.map(({ label, value }) => ({ label, pick: answering(value) })),
      cancel: answering(null),
    });
  });
}

/** Asks yes or no. `action` labels the yes, whose test ID is `confirm`. */
export const confirm = async (question: Question & { action: string }): Promise<boolean> =>
  (await choose(question, [{ label: question.action, value: true }])) ?? false;

export function QuestionHost(): ReactNode {
  const { t } = useTranslation();
  const question = useStore(asked);
  useEffect(() => () => asked.get()?.cancel(), []);
  if (!question) return null;
  return (
    <Fragment key={question.id}>
      <Sheet title={question.title} onClose={question.cancel} testID="question">
        {question.detail && (
          <Text tone="muted" centred style={{ marginBottom: 8 }}>
            {question.detail}
          </Text>
        )}
        {question.options.map(({ label, pick }, index) => (
          <PillButton
            key={label}
            label={label}
            onPress={pick}
            danger={question.danger}
            look={index === 0 ? "solid" : "outlined"}
            testID={index === 0 ? "confirm" : `option-${index}`}
          />
        ))}
        <PillButton
          look="link"
          label={t("common.cancel")}
          onPress={question.cancel}
          testID="cancel"
        />
      </Sheet>
    </Fragment>
  );
}
