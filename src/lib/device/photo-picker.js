import * as ImagePicker from "expo-image-picker";

function allowsPicking({ granted, accessPrivileges }) {
  return granted || accessPrivileges === "limited";
}

function getImageUris(result) {
  return result?.assets?.map((asset) => asset.uri) ?? [];
}

export const photoPicker = {
  async requestPermission() {
    return allowsPicking(await ImagePicker.requestMediaLibraryPermissionsAsync());
  },

  async hasPermission() {
    return allowsPicking(await ImagePicker.getMediaLibraryPermissionsAsync());
  },

  /** Returns the URIs of the chosen images. `limit` must be positive: 0 means unlimited. */
  async pickImages(limit) {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: ["images"],
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
      quality: 1,
    });
    return getImageUris(result);
  },

  /** Returns the URIs that were chosen while Android had destroyed the app's activity. */
  async getPendingImages() {
    return getImageUris(await ImagePicker.getPendingResultAsync());
  },
};
