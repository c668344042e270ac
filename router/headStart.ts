import { LegendList } from "@legendapp/list/react-native";
import { Image } from "expo-image";
import { Modal, ScrollView, TextInput } from "react-native";
import { Dropdown } from "react-native-element-dropdown";
import { Svg } from "react-native-svg";

import { pictures } from "../assets/content/pictures";
import { Bar } from "../components/charts";
import { Dialog } from "../components/dialog";
import { Field } from "../components/form";
import { Practice } from "../components/practice";
import { ReportScreen } from "../components/report";
import { Screen, ScrollScreen } from "../components/screen";
import { TherapyFrame, TopBar } from "../components/session";
import { i18n } from "../locales";
import {
  selectActiveClientId,
  selectListings,
  selectPool,
  selectSetup,
  selectWordsById,
} from "../store/selectors";
import type { State } from "../store/state";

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
  () => [ScrollScreen, ScrollView, Dialog, Field, TextInput],
  selectListings,
  () => [LegendList, Svg],
  () => i18n.t("dates.moment", { date: new Date() }),
  () => [ReportScreen, Modal],
  () => Dropdown,
];

/** Does the chores, with a pause after each for any tap to come in. */
export function makeHeadStart(getState: () => State): void {
  CHORES.forEach((chore, index) => setTimeout(() => chore(getState()), PAUSE * index));
}
