// Read once: the router drops the query on the first navigation.
const isPermissionGranted =
  new URLSearchParams(window.location.search).get("photoPermission") !== "denied";

/** Picks photos through the browser's file input. `?photoPermission=denied` refuses access. */
export const photoPicker = {
  requestPermission: async () => isPermissionGranted,

  hasPermission: async () => isPermissionGranted,

  pickImages(limit) {
    const input = document.createElement("input");
    input.type = "file";
    input.accept = "image/*";
    input.multiple = limit > 1;
    return new Promise((resolve) => {
      input.addEventListener("change", () => resolve([...input.files].map(URL.createObjectURL)));
      input.addEventListener("cancel", () => resolve([]));
      input.click();
    });
  },

  getPendingImages: async () => [],
};
