import type { ReactNode } from "react";

import { Column } from "./layout";
import { Text } from "./text";

export interface HeadingProps {
  title: string;
  subtitle?: string | undefined;
}

export function Heading({
  title,
  subtitle,
  kind,
}: HeadingProps & { kind: "title" | "section" | "codeTitle" }): ReactNode {
  return (
    <Column grow gap={1}>
      <Text kind={kind} role="heading" numberOfLines={2}>
        {title}
      </Text>
      {!!subtitle && (
        <Text kind="label" ink="secondary" numberOfLines={2}>
          {subtitle}
        </Text>
      )}
    </Column>
  );
}
