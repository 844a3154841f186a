import type { TZDate } from "@date-fns/tz";
import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarMonths } from "date-fns/differenceInCalendarMonths";
import { format } from "date-fns/format";
import { startOfDay } from "date-fns/startOfDay";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { atTime, MINUTE_STEP, weeksOfMonth } from "../../lib/tasks/due-times";
import { RADIUS, TOUCH } from "../../lib/theme/metrics";
import { joinStyles, themedStyles } from "../../lib/theme/themed-styles";
import { Column, Row } from "../ui/layout";
import { SquareButton } from "../ui/square-button";
import { Text } from "../ui/text";
import { Labelled } from "../ui/text-field";
import { Touchable } from "../ui/touchable";

const WEEKDAYS = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"];
const COLUMNS = [0, 1, 2, 3, 4, 5];

interface CellProps {
  label: string;
  name: string;
  chosen: boolean;
  shaded: boolean;
  disabled?: boolean;
  onPress: () => void;
}

function Cell({ label, name, chosen, shaded, ...press }: CellProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable role="radio" aria-label={name} aria-checked={chosen} style={styles.cell} {...press}>
      <View style={joinStyles(styles, "face", { shaded, chosen })}>
        <Text kind="code" ink={chosen ? "onFill" : "text"}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface GridProps<Value = TZDate> {
  chosen: Value;
  onChoose: (value: Value) => void;
}

export function DayGrid({ chosen, today, onChoose }: GridProps & { today: TZDate }): ReactNode {
  const styles = useStyles();
  const [month, setMonth] = useState(chosen < today ? today : chosen);
  const chosenMs = startOfDay(chosen).getTime();
  const todayMs = startOfDay(today).getTime();
  return (
    <View style={styles.page}>
      <Row spread>
        <SquareButton
          name="Previous month"
          icon="chevron-back"
          kind="bare"
          disabled={differenceInCalendarMonths(month, today) <= 0}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text kind="cardTitle">{format(month, "MMMM yyyy")}</Text>
        <SquareButton
          name="Next month"
          icon="chevron-forward"
          kind="bare"
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </Row>
      <Row gap={0} style={styles.week} aria-hidden>
        {WEEKDAYS.map((weekday) => (
          <Text
            key={weekday}
            kind="caption"
            ink="secondary"
            maxFontSizeMultiplier={1.3}
            style={[styles.cell, styles.weekday]}
          >
            {weekday}
          </Text>
        ))}
      </Row>
      {weeksOfMonth(month).map((days, week) => (
        <Row key={week} gap={0} style={styles.week}>
          {days.map((day, weekday) =>
            day ? (
              <Cell
                key={weekday}
                label={String(day.getDate())}
                name={format(day, "EEEE d MMMM")}
                chosen={day.getTime() === chosenMs}
                shaded={day.getTime() === todayMs}
                disabled={day.getTime() < todayMs}
                onPress={() => onChoose(day)}
              />
            ) : (
              <View key={weekday} style={styles.cell} />
            ),
          )}
        </Row>
      ))}
    </View>
  );
}

function NumberGrid({
  unit,
  rows,
  step,
  chosen,
  onChoose,
}: GridProps<number> & { unit: string; rows: number; step: number }): ReactNode {
  return (
    <Labelled label={unit}>
      <View role="radiogroup" aria-label={unit}>
        {Array.from({ length: rows }, (_, row) => (
          <Row key={row} gap={0}>
            {COLUMNS.map((column) => {
              const value = (row * COLUMNS.length + column) * step;
              const label = String(value).padStart(2, "0");
              return (
                <Cell
                  key={value}
                  label={label}
                  name={`${unit} ${label}`}
                  chosen={value === chosen}
                  shaded
                  onPress={() => onChoose(value)}
                />
              );
            })}
          </Row>
        ))}
      </View>
    </Labelled>
  );
}

export function TimeGrid({ chosen, onChoose }: GridProps): ReactNode {
  const hour = chosen.getHours();
  const minute = chosen.getMinutes();
  return (
    <Column gap={16} style={useStyles().page}>
      <NumberGrid
        unit="Hour"
        rows={4}
        step={1}
        chosen={hour}
        onChoose={(to) => onChoose(atTime(chosen, to, minute))}
      />
      <NumberGrid
        unit="Minute"
        rows={2}
        step={MINUTE_STEP}
        chosen={minute}
        onChoose={(to) => onChoose(atTime(chosen, hour, to))}
      />
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  // Every month and the clock have one height, so that the sheet's controls stay put.
  page: { minHeight: 7.5 * TOUCH },
  // On a small phone seven targets are a little wider than the sheet's column.
  week: { justifyContent: "center" },
  cell: { flex: 1, minWidth: TOUCH, paddingHorizontal: 4, paddingVertical: 3 },
  weekday: { textAlign: "center" },
  face: { flexGrow: 1, alignItems: "center", justifyContent: "center", borderRadius: RADIUS.field },
  shaded: { backgroundColor: palette.dark ? palette.card : palette.sunken },
  chosen: { backgroundColor: palette.ink.brand },
}));
