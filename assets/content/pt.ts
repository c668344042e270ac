// Written by `npm run pack` in studio/. Do not edit.
import type { ContentPack } from "../../therapy/contentPack";

export const pack: ContentPack = require("./pt.json");

export const audioPacks: Record<string, number> = {
  "pt_shared_1": require("./audio/pt_shared_1.clips"),
  "pt_food_1": require("./audio/pt_food_1.clips"),
  "pt_food_2": require("./audio/pt_food_2.clips"),
  "pt_kitchen_1": require("./audio/pt_kitchen_1.clips"),
  "pt_home_1": require("./audio/pt_home_1.clips"),
  "pt_home_2": require("./audio/pt_home_2.clips"),
  "pt_health_1": require("./audio/pt_health_1.clips"),
  "pt_body_1": require("./audio/pt_body_1.clips"),
  "pt_clothes_1": require("./audio/pt_clothes_1.clips"),
  "pt_places_1": require("./audio/pt_places_1.clips"),
  "pt_transport_1": require("./audio/pt_transport_1.clips"),
  "pt_nature_1": require("./audio/pt_nature_1.clips"),
  "pt_animals_1": require("./audio/pt_animals_1.clips"),
  "pt_leisure_1": require("./audio/pt_leisure_1.clips"),
  "pt_tools_1": require("./audio/pt_tools_1.clips"),
  "pt_office_1": require("./audio/pt_office_1.clips"),
};
