import fc from "fast-check";

const BATCHES = 5;

/** The ways that a gateway might deliver messages: shuffled, split, and each sent up to thrice. */
export function anyDelivery<Message>(inOrder: Message[]) {
  const slots = fc.array(fc.record({ batch: fc.nat(BATCHES - 1), rank: fc.nat() }), {
    minLength: 1,
    maxLength: 3,
  });
  return fc.tuple(...inOrder.map(() => slots)).map((slotsOf) => {
    const sendings = slotsOf
      .flatMap((own, at) => own.map((slot) => ({ ...slot, message: inOrder[at] })))
      .sort((left, right) => left.rank - right.rank);
    const batches = Array.from({ length: BATCHES }, (_, number) =>
      sendings.filter(({ batch }) => batch === number).map(({ message }) => message),
    );
    return { inOrder, batches };
  });
}
