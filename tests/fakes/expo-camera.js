const { Component } = require('react');
const { device } = require('./expo-file-system');

const camera = { granted: true, shots: 0 };
const permission = async () => ({ granted: camera.granted });

class CameraView extends Component {
  componentDidMount() {
    this.props.onCameraReady();
  }
  async takePictureAsync() {
    const path = `/cache/photo-${++camera.shots}.jpg`;
    device.put(path, '4000x3000');
    return { uri: `file://${path}` };
  }
  render() {
    return null;
  }
}

module.exports = {
  camera,
  CameraView,
  Camera: { requestCameraPermissionsAsync: permission, getCameraPermissionsAsync: permission },
};
