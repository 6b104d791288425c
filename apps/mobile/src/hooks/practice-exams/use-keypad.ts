import { useState, type ComponentRef } from "react";
import type { TextInput } from "react-native";

type Input = ComponentRef<typeof TextInput> | null;

function createKeypad() {
  const inputs: Input[] = [];
  let handedTo: number | undefined;

  function moveOn(from: number) {
    const next = inputs[from + 1];
    if (next) next.focus();
    else inputs[from]?.blur();
  }

  return {
    hold: (place: number, input: Input) => void (inputs[place] = input),

    typed(place: number, isDone: boolean) {
      handedTo = isDone ? place + 1 : undefined;
      if (isDone) moveOn(place);
    },

    /** "Next", pressed out of habit after the keypad has moved by itself, skips no box. */
    next(place: number) {
      if (handedTo !== place) moveOn(place);
      handedTo = undefined;
    },
  };
}

export type Keypad = ReturnType<typeof createKeypad>;

/** Moves the keypad through boxes that are numbered in order, and puts it away after the last. */
export const useKeypad = (): Keypad => useState(createKeypad)[0];
