import { LegendList } from "@legendapp/list/react-native";
import { Image } from "expo-image";
import { useEffect } from "react";
import { Modal } from "react-native";
import { Dropdown } from "react-native-element-dropdown";
import { Svg } from "react-native-svg";

import { pictures } from "../../assets/content/pictures";
import { useAppStore } from "../../hooks/useStore";
import { i18n } from "../../locales";
import {
  selectActiveClientId,
  selectListings,
  selectPool,
  selectSetup,
  selectWordsById,
} from "../../store/selectors";
import type { State } from "../../store/state";
import { Bar } from "../charts";
import { Dialog } from "../dialog";
import { Field } from "../form";
import { Practice } from "../practice";
import { ReportScreen } from "../report";
import { Screen, ScrollScreen } from "../screen";
import { TherapyFrame, TopBar } from "../session";

const PAUSE = 30;

function selectPracticePool(state: State) {
  const clientId = selectActiveClientId(state);
  return selectPool(state, clientId, "practice", selectSetup(state, clientId, "practice"));
}

/** What a tap would otherwise wait for. A module runs when one of its names is first used. */
const CHORES: ((state: State) => unknown)[] = [
  selectWordsById,
  selectPracticePool,
  () => [Screen, Practice, TherapyFrame, TopBar, Bar],
  () => [pictures, Image],
  () => [ScrollScreen, Dialog, Field],
  selectListings,
  () => [LegendList, Svg],
  () => i18n.t("dates.moment", { date: new Date() }),
  () => [ReportScreen, Modal],
  () => Dropdown,
];

/** Does the chores once the screen is painted, with a pause before each for any tap to come in. */
export function useHeadStart(): void {
  const store = useAppStore();
  useEffect(() => {
    const timers = CHORES.map((chore, index) =>
      setTimeout(() => chore(store.getState()), PAUSE * (index + 2))
    );
    return () => timers.forEach(clearTimeout);
  }, [store]);
}
