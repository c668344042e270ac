import { useTexts } from "../../contexts/texts";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { setupChanged } from "../../store/plans";
import { selectActiveClientId, selectPool, selectSetup } from "../../store/selectors";
import type { ClientId } from "../../therapy/client";
import {
  ITEM_COUNTS,
  ORDERS,
  PROMPT_GROUPS,
  type Setup,
  type SetupPart,
} from "../../therapy/setup";
import { ActiveClient } from "../clients";
import { Choices, Notice, Stepper } from "../form";
import { Group, Halves, Inset } from "../layout";
import { ScrollScreen } from "../screen";
import { PracticeChoices } from "./PracticeChoices";
import { WordChoices } from "./WordChoices";

const PROMPT_GROUP_ICONS = { both: "describe", meaning: "definition", sound: "listen" } as const;

export function SessionSetup({ part, onStart }: { part: SetupPart; onStart: () => void }) {
  const t = useTexts();
  const clientId = useAppSelector(selectActiveClientId);
  const setup = useAppSelector((state) => selectSetup(state, clientId, part));
  const count = useAppSelector((state) => selectPool(state, clientId, part, setup).length);
  return (
    <ScrollScreen
      title={t(`parts.${part}`)}
      status={count > 0 ? t("setup.matches", { count }) : t("setup.noMatch")}
      action={{ icon: "play", label: t("setup.start"), disabled: count === 0, onTap: onStart }}
    >
      <SetupChoices part={part} clientId={clientId} setup={setup} />
    </ScrollScreen>
  );
}

interface ChoicesProps {
  part: SetupPart;
  clientId: ClientId;
  setup: Setup;
}

function SetupChoices({ part, clientId, setup }: ChoicesProps) {
  const t = useTexts();
  const dispatch = useAppDispatch();
  const onChange = (change: Partial<Setup>): void =>
    void dispatch(setupChanged({ clientId, part, change }));

  const length = (
    <Group heading={t("setup.session")}>
      <Stepper
        label={t("setup.count")}
        steps={ITEM_COUNTS}
        value={setup.count}
        shown={String(setup.count)}
        onChange={(items) => onChange({ count: items })}
      />
      <Inset>
        <Choices
          options={ORDERS.map((value) => ({ value, icon: value, label: t(`orders.${value}`) }))}
          chosen={setup.order}
          onTap={(order) => onChange({ order })}
        />
      </Inset>
    </Group>
  );

  return (
    <Halves
      first={
        <>
          <ActiveClient />
          <WordChoices part={part} clientId={clientId} setup={setup} onChange={onChange} />
          {part === "practice" && length}
        </>
      }
      second={
        <>
          {part === "practice" ? <PracticeChoices setup={setup} onChange={onChange} /> : length}
          {part === "describe" && (
            <Group heading={t("setup.prompts")}>
              <Inset>
                <Choices
                  options={PROMPT_GROUPS.map((value) => ({
                    value,
                    icon: PROMPT_GROUP_ICONS[value],
                    label: t(`promptGroups.${value}`),
                  }))}
                  chosen={setup.prompts}
                  onTap={(prompts) => onChange({ prompts })}
                />
                <Notice>{t(`setup.promptMethods.${setup.prompts}`)}</Notice>
              </Inset>
            </Group>
          )}
        </>
      }
    />
  );
}
