// Written by `npm run pack` in studio/. Do not edit.
import type { ContentPack } from "../../therapy/contentPack";

export const pack: ContentPack = require("./it.json");

export const audioPacks: Record<string, number> = {
  "it_shared_1": require("./audio/it_shared_1.clips"),
  "it_shared_2": require("./audio/it_shared_2.clips"),
  "it_food_1": require("./audio/it_food_1.clips"),
  "it_food_2": require("./audio/it_food_2.clips"),
  "it_kitchen_1": require("./audio/it_kitchen_1.clips"),
  "it_home_1": require("./audio/it_home_1.clips"),
  "it_home_2": require("./audio/it_home_2.clips"),
  "it_health_1": require("./audio/it_health_1.clips"),
  "it_body_1": require("./audio/it_body_1.clips"),
  "it_clothes_1": require("./audio/it_clothes_1.clips"),
  "it_places_1": require("./audio/it_places_1.clips"),
  "it_transport_1": require("./audio/it_transport_1.clips"),
  "it_nature_1": require("./audio/it_nature_1.clips"),
  "it_animals_1": require("./audio/it_animals_1.clips"),
  "it_leisure_1": require("./audio/it_leisure_1.clips"),
  "it_leisure_2": require("./audio/it_leisure_2.clips"),
  "it_tools_1": require("./audio/it_tools_1.clips"),
  "it_office_1": require("./audio/it_office_1.clips"),
};
