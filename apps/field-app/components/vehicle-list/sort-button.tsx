import { memo, useState, type ReactNode } from "react";

import { useFilterStore, type ListOrder } from "../../lib/filters/filter-store";
import { Button } from "../ui/button";
import { RowCard } from "../ui/card";
import { OptionRow } from "../ui/option-row";
import { Sheet } from "../ui/sheet";

const ORDERS: (ListOrder & { label: string })[] = [
  { by: "battery", descending: false, label: "Lowest battery" },
  { by: "battery", descending: true, label: "Highest battery" },
  { by: "distance", descending: false, label: "Nearest" },
  { by: "distance", descending: true, label: "Farthest" },
  { by: "lastSeen", descending: false, label: "Longest unseen" },
  { by: "lastSeen", descending: true, label: "Last seen" },
];

export const SortButton = memo(function SortButton({
  by,
  descending,
  located,
}: ListOrder & { located: boolean }): ReactNode {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const current = ORDERS.find((order) => order.by === by && order.descending === descending)!;
  return (
    <>
      <Button
        label={`Sort: ${current.label.toLowerCase()}`}
        kind="link"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          title="Sort vehicles"
          onClose={close}
          footer={<Button label="Cancel" large grow onPress={close} />}
        >
          <RowCard>
            {ORDERS.filter((order) => located || order.by !== "distance").map(
              ({ label, ...order }) => (
                <OptionRow
                  key={label}
                  single
                  label={`${label} first`}
                  chosen={label === current.label}
                  onPress={() => {
                    useFilterStore.setState({ order });
                    close();
                  }}
                />
              ),
            )}
          </RowCard>
        </Sheet>
      )}
    </>
  );
});
