"""The files that the app displays for a scan: model, images and contours."""
