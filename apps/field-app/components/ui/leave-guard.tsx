import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useState, type ReactNode } from "react";

import { QuestionDialog } from "./question-dialog";

/** While a form has unsaved changes, asks before any way of leaving its screen. */
export function LeaveGuard({ unsaved }: { unsaved: boolean }): ReactNode {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;
  return (
    <QuestionDialog
      title="Discard your changes?"
      message="What you entered here has not been saved."
      confirm={{ label: "Discard", kind: "danger", onPress: () => navigation.dispatch(leaving) }}
      cancelLabel="Keep editing"
      onCancel={() => setLeaving(undefined)}
    />
  );
}
