// Written by `npm run pack` in studio/. Do not edit.
import type { ContentPack } from "../../therapy/contentPack";

export const pack: ContentPack = require("./en.json");

export const audioPacks: Record<string, number> = {
  "en_shared_1": require("./audio/en_shared_1.clips"),
  "en_food_1": require("./audio/en_food_1.clips"),
  "en_food_2": require("./audio/en_food_2.clips"),
  "en_food_3": require("./audio/en_food_3.clips"),
  "en_kitchen_1": require("./audio/en_kitchen_1.clips"),
  "en_home_1": require("./audio/en_home_1.clips"),
  "en_home_2": require("./audio/en_home_2.clips"),
  "en_health_1": require("./audio/en_health_1.clips"),
  "en_body_1": require("./audio/en_body_1.clips"),
  "en_clothes_1": require("./audio/en_clothes_1.clips"),
  "en_places_1": require("./audio/en_places_1.clips"),
  "en_transport_1": require("./audio/en_transport_1.clips"),
  "en_nature_1": require("./audio/en_nature_1.clips"),
  "en_animals_1": require("./audio/en_animals_1.clips"),
  "en_animals_2": require("./audio/en_animals_2.clips"),
  "en_leisure_1": require("./audio/en_leisure_1.clips"),
  "en_leisure_2": require("./audio/en_leisure_2.clips"),
  "en_tools_1": require("./audio/en_tools_1.clips"),
  "en_office_1": require("./audio/en_office_1.clips"),
};
