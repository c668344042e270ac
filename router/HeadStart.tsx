import { LegendList } from "@legendapp/list/react-native";
import { Image } from "expo-image";
import { router, useNavigationContainerRef } from "expo-router";
import { useEffect, useState } from "react";
import { TextInput } from "react-native";
import { Dropdown } from "react-native-element-dropdown";
import { Svg } from "react-native-svg";

import { pictures } from "../assets/content/pictures";
import { Dialog } from "../components/dialog";
import { Field } from "../components/form";
import { Practice } from "../components/practice";
import { ReportScreen } from "../components/report";
import { SessionSetup } from "../components/setup";
import { useAppStore } from "../hooks/useStore";
import { i18n } from "../locales";
import {
  selectActiveClientId,
  selectListings,
  selectPool,
  selectSetup,
  selectWordsById,
} from "../store/selectors";
import type { State } from "../store/state";
import { type Part, PARTS } from "../therapy/vocabulary";
import { Rehearsal } from "./Rehearsal";

const PAUSE = 10;

type Chore = (means: {
  state: State;
  navigation: ReturnType<typeof useNavigationContainerRef>;
  rehearse: (part?: Part) => void;
}) => unknown;

const preparing =
  (part: Part): Chore =>
  ({ state, rehearse }) => {
    const clientId = selectActiveClientId(state);
    if (part !== "test") {
      selectPool(state, clientId, part, selectSetup(state, clientId, part));
    }
    rehearse(part);
  };

/** What a tap would otherwise wait for. A module runs when one of its names is first used. */
const CHORES: Chore[] = [
  ({ state }) => selectWordsById(state),
  ...PARTS.map(preparing),
  ({ rehearse }) => rehearse(),
  // This changes nothing, and runs most of what a navigation does.
  ({ navigation }) => navigation.isReady() && router.setParams({}),
  () => [SessionSetup, Practice, pictures, Image],
  () => [Dialog, Field, TextInput],
  ({ state }) => selectListings(state),
  () => [LegendList, Svg],
  () => [ReportScreen, i18n.t("dates.moment", { date: new Date() })],
  () => Dropdown,
];

/** Does the chores, with a pause after each for any tap to come in. */
export function HeadStart() {
  const { getState } = useAppStore();
  const navigation = useNavigationContainerRef();
  const [done, setDone] = useState(0);
  const [rehearsed, rehearse] = useState<Part>();
  useEffect(() => {
    if (done < CHORES.length) {
      const timer = setTimeout(() => {
        CHORES[done]({ state: getState(), navigation, rehearse });
        setDone(done + 1);
      }, PAUSE);
      return () => clearTimeout(timer);
    }
  }, [done, getState, navigation]);
  return rehearsed && <Rehearsal key={rehearsed} part={rehearsed} />;
}
